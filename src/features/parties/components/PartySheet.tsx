import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import {
  FIRM_TYPES,
  partyApi,
  type FirmType,
  type Party,
} from '../../../../core/contracts/parties';
import { useTranslation } from '../../../shared/application/translation';
import {
  Button,
  ChoiceField,
  DecimalField,
  FormSheet,
  TextField,
} from '../../../shared/ui';
import { usePartySheet } from '../hooks/usePartySheet';

interface PartySheetProps {
  party?: Party;
  newType?: FirmType;
  onSaved?(party: Party): void;
  onClose(): void;
}

export function PartySheet({
  party,
  newType = 'contractor',
  onSaved,
  onClose,
}: PartySheetProps): ReactElement {
  const { t } = useTranslation();
  const vm = usePartySheet(party, onClose);
  return (
    <FormSheet
      title={t(party ? 'parties.edit' : 'parties.add')}
      submitLabel={t('common.save')}
      schema={partyApi.create.input}
      initialValues={party ?? { type: newType }}
      onSubmit={input => vm.save(input).then(onSaved)}
      onClose={onClose}
    >
      <ChoiceField
        name="type"
        label={t('parties.type')}
        options={FIRM_TYPES.map(type => ({
          value: type,
          label: t(`parties.types.${type}`),
        }))}
      />
      <TextField name="name" label={t('common.name')} />
      <TextField
        name="phone"
        kind="phone"
        label={t('parties.phone')}
        isOptional
      />
      {vm.isRetentionEditable && (
        <DecimalField
          name="retentionPct"
          label={t('parties.retention')}
          hint={t('parties.retentionHint')}
          unit="%"
          isOptional
        />
      )}
      {vm.remove && (
        <Button
          variant="secondary"
          icon={Trash}
          label={t('parties.delete')}
          onPress={vm.remove}
        />
      )}
    </FormSheet>
  );
}
