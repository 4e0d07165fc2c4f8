import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import { DateField, TextField } from '../../../shared/ui';
import { PartyField } from '../../parties';

/** `children` come after the contractor, on whom the pay fields depend. */
export function PersonFields({
  children,
}: {
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField name="name" label={t('common.name')} />
      <TextField
        name="trade"
        label={t('workers.trade')}
        placeholder={t('workers.tradeExamples')}
        isOptional
      />
      <PartyField name="contractorId" isOptional />
      {children}
      <TextField
        name="phone"
        kind="phone"
        label={t('parties.phone')}
        isOptional
      />
      <DateField
        name="joinedAt"
        label={t('workers.joinedAt')}
        hint={t('workers.joinedHint')}
      />
    </>
  );
}
