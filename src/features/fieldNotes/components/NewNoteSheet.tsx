import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { fieldNoteApi } from '../../../../core/contracts/fieldNotes';
import { useTranslation } from '../../../shared/application/translation';
import { FormSheet, Icon, IconButton, Text } from '../../../shared/ui';
import { useNewNote, type NoteInput } from '../hooks/useNewNote';
import { NoteFields } from './NoteFields';

const LOCATION_TONES = {
  locating: 'muted',
  located: 'done',
  noLocationHint: 'waiting',
} as const;

interface Props {
  /** A refused note to mend. */
  input?: NoteInput;
  onClose(): void;
}

export function NewNoteSheet({ input, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const vm = useNewNote(input);
  const tone = LOCATION_TONES[vm.locationStatus];
  return (
    <FormSheet
      isLong
      title={t('fieldNotes.newNote')}
      submitLabel={t('common.save')}
      schema={fieldNoteApi.create.input}
      initialValues={vm.initialValues}
      onSubmit={vm.save}
      onClose={onClose}
    >
      <View
        role="status"
        className="-my-2 min-h-[44px] flex-row items-center gap-2"
      >
        <Icon
          icon={tone === 'waiting' ? MapPinOff : MapPin}
          size={16}
          tone={tone}
        />
        <Text variant="caption" tone={tone} className="flex-1">
          {t(`fieldNotes.${vm.locationStatus}`)}
        </Text>
        {vm.locateAgain && (
          <IconButton
            isPlain
            icon={RefreshCw}
            label={t('fieldNotes.locateAgain')}
            onPress={vm.locateAgain}
          />
        )}
      </View>
      <NoteFields />
    </FormSheet>
  );
}
