import type { ReactElement } from 'react';
import {
  ledgerApi,
  type LedgerEntryDetail,
} from '../../../../core/contracts/ledger';
import type { InputOf } from '../../../../core/contracts/operation';
import {
  isOffsettableInPart,
  leftToOffset,
} from '../../../../core/domain/ledger';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  DecimalField,
  DetailRow,
  FormSheet,
  Panel,
  Text,
  TextField,
} from '../../../shared/ui';
import { useLedgerTexts } from '../hooks/useLedgerTexts';

interface OffsetSheetProps {
  entry: LedgerEntryDetail;
  onSubmit(input: InputOf<typeof ledgerApi.offset>): Promise<unknown>;
  onClose(): void;
}

const offsetSchema = ledgerApi.offset.input.required();

export function OffsetSheet({
  entry,
  onSubmit,
  onClose,
}: OffsetSheetProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const texts = useLedgerTexts();
  const left = leftToOffset(entry).toFixed();
  return (
    <FormSheet
      title={t('ledger.offsetTitle')}
      submitLabel={t('ledger.offsetSubmit')}
      isDanger
      schema={offsetSchema}
      initialValues={{ id: entry.id, amount: left }}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <Panel>
        {[entry, ...entry.postedWith].map(each => (
          <DetailRow
            key={each.id}
            label={texts.title(each)}
            value={texts.effect(each)}
          />
        ))}
        {!!texts.offsetRemark(entry) && (
          <DetailRow
            label={t('ledger.offsetLeft')}
            value={formats.money(left)}
          />
        )}
      </Panel>
      <Text tone="muted">
        {t(
          entry.postedWith.length
            ? 'ledger.offsetAllHint'
            : 'ledger.offsetHint',
        )}
      </Text>
      {isOffsettableInPart(entry) && (
        <DecimalField name="amount" label={t('common.amount')} isLarge />
      )}
      <TextField
        name="reason"
        kind="multiline"
        label={t('common.reason')}
        hint={t('ledger.reasonHint')}
      />
    </FormSheet>
  );
}
