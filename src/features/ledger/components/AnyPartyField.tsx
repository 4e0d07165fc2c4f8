import type { ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import { SelectField } from '../../../shared/ui';
import { useFirms } from '../../parties';
import { useWorkerOptions } from '../../workers';

/** Picks `partyId` among the firms and this project's workers. */
export function AnyPartyField(): ReactElement {
  const { t } = useTranslation();
  const { data: firms = [] } = useFirms();
  const workers = useWorkerOptions({ gives: 'partyId' });
  return (
    <SelectField
      name="partyId"
      label={t('ledger.party')}
      options={[
        ...firms.map(firm => ({
          value: firm.id,
          label: firm.name,
          hint: t(`parties.types.${firm.type}`),
        })),
        ...workers,
      ]}
    />
  );
}
