import type { ReactElement } from 'react';
import type { FirmType } from '../../../../core/contracts/parties';
import { useTranslation } from '../../../shared/application/translation';
import { SelectField } from '../../../shared/ui';
import { useFirms } from '../hooks/useFirms';
import { PartySheet } from './PartySheet';

interface PartyFieldProps {
  name: string;
  label?: string;
  hint?: string;
  /** Contractors and subcontractors unless given. */
  types?: readonly [FirmType, ...FirmType[]];
  isOptional?: boolean;
}

export function PartyField({
  name,
  label,
  hint,
  types = ['contractor', 'subcontractor'],
  isOptional,
}: PartyFieldProps): ReactElement {
  const { t } = useTranslation();
  const { data: firms = [] } = useFirms();
  return (
    <SelectField
      name={name}
      label={label ?? t(`parties.types.${types[0]}`)}
      hint={hint}
      isOptional={isOptional}
      options={firms
        .filter(firm => types.some(type => type === firm.type))
        .map(firm => ({
          value: firm.id,
          label: firm.name,
          hint: t(`parties.types.${firm.type}`),
        }))}
      renderAddNew={({ onAdded, onClose }) => (
        <PartySheet
          newType={types[0]}
          onSaved={party => onAdded(party.id)}
          onClose={onClose}
        />
      )}
    />
  );
}
