import type { ReactElement } from 'react';
import { billApi, type BilledReceipt } from '../../../../core/contracts/bills';
import { FIRM_TYPES } from '../../../../core/contracts/parties';
import type { Decimal } from '../../../../core/domain/decimal';
import { percentOf, totalOf } from '../../../../core/domain/money';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import {
  DateField,
  DecimalField,
  DetailRow,
  FieldRow,
  FormSheet,
  Loaded,
  Panel,
  SwitchField,
  Text,
  TextField,
  useFieldValue,
} from '../../../shared/ui';
import { PartyField } from '../../parties';
import { useBillSheet, type BillSubject } from '../hooks/useBillSheet';
import { useBillTexts } from '../hooks/useBillTexts';
import { ReceiptsField } from './ReceiptsField';

/** To hold against the total on the paper invoice. */
function InvoiceTotal({
  receipts = [],
}: {
  receipts?: BilledReceipt[];
}): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { currency } = useWorkspace();
  const chosen = new Set(useFieldValue<string[] | undefined>('receiptIds'));
  const work = totalOf(
    [
      useFieldValue<Decimal | null>('amount') ?? '0',
      ...receipts.filter(({ id }) => chosen.has(id)).map(({ value }) => value),
    ],
    currency,
  );
  const taxPct = useFieldValue<Decimal | null>('taxPct') ?? '0';
  const total = totalOf([work, percentOf(work, taxPct, currency)], currency);
  return (
    <Panel>
      <DetailRow label={t('bills.work')} value={money(work)} />
      <DetailRow isStrong label={t('bills.withTax')} value={money(total)} />
    </Panel>
  );
}

export function BillSheet({
  onClose,
  ...subject
}: BillSubject & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { currency, today } = useWorkspace();
  const texts = useBillTexts();
  const vm = useBillSheet(subject);
  const partyName = (subject.bill ?? subject.vendor)?.partyName;
  const newTitle = subject.vendor ? 'bills.fromReceipts' : 'bills.amountOnly';
  return (
    <FormSheet
      isLong
      title={t(subject.bill ? 'bills.edit' : newTitle)}
      submitLabel={t('common.save')}
      schema={billApi.create.input}
      initialValues={vm.initialValues}
      onSubmit={vm.save}
      onClose={onClose}
    >
      {!!partyName && <Text variant="rowTitle">{partyName}</Text>}
      {!vm.initialValues.partyId && (
        <PartyField name="partyId" label={t('bills.firm')} types={FIRM_TYPES} />
      )}
      {vm.hasAmount && (
        <DecimalField
          name="amount"
          label={t('common.amount')}
          hint={t('bills.amountHint')}
          unit={currency}
          isLarge
        />
      )}
      {vm.receipts && (
        <Loaded source={vm.receipts}>
          {receipts => <ReceiptsField receipts={receipts} />}
        </Loaded>
      )}
      <FieldRow>
        <DecimalField name="taxPct" label={texts.taxName} unit="%" isOptional />
        {!vm.isContractor && (
          <DecimalField
            name="withholdingPct"
            label={texts.withholdingName}
            unit="%"
            isOptional
          />
        )}
      </FieldRow>
      {(vm.hasAmount || vm.receipts) && (
        <InvoiceTotal receipts={vm.receipts?.data} />
      )}
      <TextField
        name="invoiceNumber"
        kind="reference"
        label={t('bills.invoiceNumber')}
        isOptional
      />
      <DateField name="date" label={t('common.date')} latest={today} />
      <TextField
        name="description"
        label={t('common.description')}
        isOptional
      />
      <SwitchField
        name="isFinal"
        label={t('bills.isFinal')}
        hint={t(
          subject.bill?.workOrderId ? 'bills.closesOrder' : 'bills.callsIn',
        )}
      />
    </FormSheet>
  );
}
