import type { ReactElement } from 'react';
import { FIRM_TYPES } from '../../../../core/contracts/parties';
import { ROLES, type Role } from '../../../../core/domain/roles';
import { useTranslation } from '../../../shared/application/translation';
import { SelectField, useFieldValue } from '../../../shared/ui';
import { PartyField } from '../../parties';

export function PlaceFields(): ReactElement {
  const { t } = useTranslation();
  const chosen = useFieldValue<Role>('role');
  return (
    <>
      <SelectField
        name="role"
        label={t('members.role')}
        hint={chosen ? t(`members.roleHints.${chosen}`) : undefined}
        options={ROLES.map(role => ({
          value: role,
          label: t(`common.roles.${role}`),
          hint: t(`members.roleHints.${role}`),
        }))}
      />
      {chosen === 'contractor' && (
        <PartyField
          name="partyId"
          label={t('members.firm')}
          types={FIRM_TYPES}
        />
      )}
    </>
  );
}
