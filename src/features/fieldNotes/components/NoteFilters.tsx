import type { ReactElement } from 'react';
import { View } from 'react-native';
import { NOTE_TYPES } from '../../../../core/domain/fieldNotes';
import { useTranslation } from '../../../shared/application/translation';
import { Chips } from '../../../shared/ui';
import { STATE_FILTERS, type NoteFilter } from '../application/shownNote';

interface Props {
  filter: NoteFilter;
  onChange(filter: NoteFilter): void;
}

export function NoteFilters({ filter, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <Chips
        label={t('fieldNotes.state')}
        options={STATE_FILTERS.map(value => ({
          value,
          label: t(`fieldNotes.states.${value}`),
        }))}
        value={filter.state}
        onChange={state => onChange({ ...filter, state })}
      />
      <Chips
        label={t('fieldNotes.fields.type')}
        options={[
          { value: null, label: t('fieldNotes.allTypes') },
          ...NOTE_TYPES.map(value => ({
            value,
            label: t(`fieldNotes.types.${value}`),
          })),
        ]}
        value={filter.type}
        onChange={type => onChange({ ...filter, type })}
      />
    </View>
  );
}
