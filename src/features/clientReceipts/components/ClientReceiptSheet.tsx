import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import {
  clientReceiptFields,
  type ClientReceipt,
} from '../../../../core/contracts/clientReceipts';
import { useTranslation } from '../../../shared/application/translation';
import {
  Button,
  DateField,
  DecimalField,
  FormSheet,
  TextField,
} from '../../../shared/ui';
import { useClientReceiptSheet } from '../hooks/useClientReceiptSheet';

interface ClientReceiptSheetProps {
  receipt?: ClientReceipt;
  onClose(): void;
}

export function ClientReceiptSheet({
  receipt,
  onClose,
}: ClientReceiptSheetProps): ReactElement {
  const { t } = useTranslation();
  const vm = useClientReceiptSheet(receipt, onClose);
  return (
    <FormSheet
      title={t(receipt ? 'clientReceipts.edit' : 'clientReceipts.add')}
      submitLabel={t('common.save')}
      schema={clientReceiptFields}
      initialValues={receipt ?? { date: vm.today }}
      onSubmit={vm.save}
      onClose={onClose}
    >
      <DecimalField
        name="amount"
        label={t('common.amount')}
        unit={vm.currency}
        isLarge
      />
      <DateField
        name="date"
        label={t('clientReceipts.receivedOn')}
        latest={vm.today}
      />
      <TextField name="note" label={t('clientReceipts.note')} isOptional />
      <TextField
        name="reference"
        kind="reference"
        label={t('clientReceipts.reference')}
        isOptional
      />
      {vm.remove && (
        <Button
          variant="secondary"
          icon={Trash}
          label={t('clientReceipts.delete')}
          onPress={vm.remove}
        />
      )}
    </FormSheet>
  );
}
