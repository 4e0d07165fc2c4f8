import Hammer from 'lucide-react-native/icons/hammer';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../shared/application/translation';
import { RowCard, Text } from '../../../shared/ui';
import type { ShownNote } from '../application/shownNote';
import { useNoteTexts } from '../hooks/useNoteTexts';
import { NoteBadges } from './NoteBadges';

const TYPE_ICONS = {
  quality: ScanSearch,
  safety: ShieldAlert,
  workmanship: Hammer,
};

export function NoteRow({
  note,
  onPress,
}: {
  note: ShownNote;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const texts = useNoteTexts();
  const due = texts.due(note);
  const foot = [due?.label, texts.money(note)].filter(Boolean).join(' · ');
  return (
    <RowCard
      icon={TYPE_ICONS[note.type]}
      title={note.text}
      subtitle={[t(`fieldNotes.types.${note.type}`), note.partyName]
        .filter(Boolean)
        .join(' · ')}
      strip={foot ? { tone: due?.tone ?? 'neutral', text: foot } : undefined}
      onPress={onPress}
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <NoteBadges pills={[texts.state(note), ...texts.badges(note)]} />
        </View>
        <Text variant="caption" tone="muted">
          {texts.day(note)}
        </Text>
      </View>
    </RowCard>
  );
}
