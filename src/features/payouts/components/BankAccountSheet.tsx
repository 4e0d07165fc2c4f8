import type { ReactElement } from 'react';
import { bankAccountInput } from '../../../../core/contracts/beneficiaries';
import { because } from '../../../../core/contracts/fields';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  DetailRow,
  FormSheet,
  Panel,
  Text,
  TextField,
} from '../../../shared/ui';
import {
  useBeneficiary,
  type BankDetailsViewModel,
} from '../hooks/useBankDetails';
import { AccountRows } from './AccountRows';
import { PinField } from './PinField';

// Most account numbers have no check digit, and a bank pays the number whatever the name.
const TYPED_TWICE = bankAccountInput
  .extend({ repeated: bankAccountInput.shape.accountNumber })
  .refine(
    ({ accountNumber, repeated }) => accountNumber === repeated,
    because('accountNumbersDiffer', 'repeated'),
  );

export function BankAccountSheet({
  title,
  note,
  details,
  save,
  onClose,
}: BankDetailsViewModel & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const account = details.data?.account;
  return (
    <FormSheet
      title={title}
      submitLabel={t('common.save')}
      schema={TYPED_TWICE}
      initialValues={{}}
      onSubmit={input => save(bankAccountInput.parse(input))}
      onClose={onClose}
    >
      {account && (
        <>
          <Panel>
            <AccountRows account={account} />
            <DetailRow
              label={t('beneficiaries.changedAt')}
              value={formats.dayAndTime(account.changedAt)}
            />
          </Panel>
          <Text variant="eyebrow">{t('beneficiaries.change')}</Text>
          {!!note && <Text tone="muted">{note}</Text>}
        </>
      )}
      <TextField
        name="accountName"
        label={t('beneficiaries.accountName')}
        hint={t('beneficiaries.accountNameHint')}
      />
      <TextField
        name="accountNumber"
        kind="reference"
        label={t('beneficiaries.accountNumber')}
      />
      <TextField
        name="repeated"
        kind="reference"
        label={t('beneficiaries.repeatNumber')}
      />
      <TextField
        name="bankCode"
        kind="reference"
        label={t('beneficiaries.bankCode')}
        hint={t('beneficiaries.bankCodeHint')}
      />
      <PinField />
    </FormSheet>
  );
}

export function BeneficiarySheet({
  partyId,
  onClose,
}: {
  partyId: string;
  onClose(): void;
}): ReactElement {
  return <BankAccountSheet {...useBeneficiary(partyId)} onClose={onClose} />;
}
