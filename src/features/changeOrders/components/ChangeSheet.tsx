import type { ReactElement } from 'react';
import { changeOrderApi } from '../../../../core/contracts/changeOrders';
import { FIRM_TYPES } from '../../../../core/contracts/parties';
import {
  CHANGE_SORTS,
  type ChangeSort,
} from '../../../../core/domain/changeOrders';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import {
  ChoiceField,
  DecimalField,
  FormSheet,
  NumberField,
  SelectField,
  TextField,
  useFieldValue,
  type SelectOption,
} from '../../../shared/ui';
import { PartyField } from '../../parties';
import { useChangeSheet, type ChangeSheetProps } from '../hooks/useChangeSheet';
import { VariationFields } from './VariationFields';

/** `orders` is left out when the sort and its party or order are already settled. */
function CostFields({ orders }: { orders?: SelectOption[] }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useWorkspace();
  const sort = useFieldValue<ChangeSort>('sort');
  return (
    <>
      {orders && (
        <ChoiceField
          name="sort"
          label={t('changeOrders.sort')}
          hint={t(`changeOrders.sortHints.${sort}`)}
          options={CHANGE_SORTS.map(value => ({
            value,
            label: t(`changeOrders.sorts.${value}`),
          }))}
        />
      )}
      {sort === 'variation' ? (
        <>
          {orders && (
            <SelectField
              name="workOrderId"
              label={t('workOrders.one')}
              options={orders}
            />
          )}
          <VariationFields />
        </>
      ) : (
        <>
          {orders && (
            <PartyField
              name="partyId"
              label={t('bills.firm')}
              types={FIRM_TYPES}
            />
          )}
          <DecimalField
            name="amount"
            label={t('common.amount')}
            hint={t('changeOrders.omissionHint')}
            unit={currency}
            isSigned
            isLarge
          />
        </>
      )}
    </>
  );
}

export function ChangeSheet(props: ChangeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { change, order, onClose } = props;
  const vm = useChangeSheet(props);
  const newTitle = order ? 'changeOrders.raise' : 'changeOrders.add';
  return (
    <FormSheet
      isLong
      title={t(change ? 'changeOrders.edit' : newTitle)}
      submitLabel={t('common.save')}
      schema={changeOrderApi.create.input}
      initialValues={vm.initialValues}
      toInput={vm.toInput}
      onSubmit={vm.save}
      onClose={onClose}
    >
      <CostFields orders={change || order ? undefined : vm.orders} />
      <TextField name="reason" kind="multiline" label={t('common.reason')} />
      <NumberField
        name="extraDays"
        label={t('changeOrders.extraDays')}
        hint={t('changeOrders.extraDaysHint')}
        isSigned
        isOptional
      />
    </FormSheet>
  );
}
