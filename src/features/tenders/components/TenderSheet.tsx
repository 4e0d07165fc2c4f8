import type { ReactElement } from 'react';
import { tenderApi, type Tender } from '../../../../core/contracts/tenders';
import { useTranslation } from '../../../shared/application/translation';
import { FormSheet, TextField } from '../../../shared/ui';
import { OrderLineFields } from '../../workOrders';
import { useTenderSheet } from '../hooks/useTenderSheet';

interface Props {
  tender?: Tender;
  onClose(): void;
}

export function TenderSheet({ tender, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const vm = useTenderSheet(tender);
  return (
    <FormSheet
      isLong
      title={t(tender ? 'tenders.edit' : 'tenders.add')}
      submitLabel={t('common.save')}
      schema={tenderApi.create.input}
      initialValues={vm.initialValues}
      onSubmit={vm.save}
      onClose={onClose}
    >
      <TextField
        name="title"
        label={t('workOrders.title')}
        placeholder={t('workOrders.titleExample')}
      />
      <OrderLineFields isUnpriced items={vm.items} />
    </FormSheet>
  );
}
