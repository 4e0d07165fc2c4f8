import { useState, type ReactElement } from 'react';
import {
  tenderApi,
  type Bid,
  type Tender,
  type TenderLine,
} from '../../../../core/contracts/tenders';
import { itemTitle } from '../../../../core/domain/itemTitle';
import { valueOfBid } from '../../../../core/domain/tenders';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import {
  Button,
  DecimalField,
  FormSheet,
  Text,
  useFieldValue,
} from '../../../shared/ui';
import { PartyField } from '../../parties';
import { useBidSheet, type TypedBid } from '../hooks/useBidSheet';
import { BidFigures } from './BidFigures';

const FIELDS_AT_ONCE = 40;
const LONGEST_LABEL = 160;

function TypedFigures({ lines }: { lines: TenderLine[] }): ReactElement {
  const rates = useFieldValue<TypedBid['rates']>('rates').map(
    ({ boqItemId, rate }) => [boqItemId, rate],
  );
  return (
    <BidFigures
      bid={valueOfBid(
        lines,
        Object.fromEntries(rates),
        useWorkspace().currency,
      )}
    />
  );
}

interface Props {
  tender: Tender;
  bid?: Bid;
  onClose(): void;
}

export function BidSheet({ tender, bid, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { currency } = useWorkspace();
  const vm = useBidSheet(tender, bid, onClose);
  // The form's rates go by place, so its labels must not follow a tender that changes meanwhile.
  const [lines] = useState(tender.lines);
  const [shown, setShown] = useState(FIELDS_AT_ONCE);
  return (
    <FormSheet
      isLong
      title={bid?.partyName ?? t('tenders.enterBid')}
      submitLabel={t('common.save')}
      schema={tenderApi.putBid.input}
      initialValues={vm.initialValues}
      onSubmit={vm.save}
      onClose={onClose}
    >
      {!bid && <PartyField name="partyId" label={t('tenders.bidder')} />}
      <Text tone="muted">{t('tenders.ratesHint')}</Text>
      {lines.slice(0, shown).map((line, place) => (
        <DecimalField
          key={line.boqItemId}
          name={`rates.${place}.rate`}
          label={itemTitle(line).slice(0, LONGEST_LABEL)}
          unit={line.unit ? `${currency} / ${line.unit}` : currency}
          hint={formats.quantity(line.qty, line.unit)}
        />
      ))}
      {shown < lines.length && (
        <Button
          variant="secondary"
          label={t('tenders.moreItems')}
          onPress={() => setShown(shown + FIELDS_AT_ONCE)}
        />
      )}
      <TypedFigures lines={lines} />
      {bid && (
        <Button
          variant="secondary"
          label={t('tenders.withdraw')}
          onPress={() => vm.withdraw(bid)}
        />
      )}
    </FormSheet>
  );
}
