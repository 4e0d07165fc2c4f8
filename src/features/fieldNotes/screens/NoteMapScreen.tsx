import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { NOTE_STATES } from '../../../../core/domain/fieldNotes';
import { useTranslation } from '../../../shared/application/translation';
import {
  DetailHeader,
  PageColumn,
  ProblemNotice,
  Screen,
  Sheet,
  Text,
} from '../../../shared/ui';
import { PinDot, SiteMap } from '../../map';
import { STATE_TONES } from '../application/shownNote';
import { NoteFilters } from '../components/NoteFilters';
import { NoteRow } from '../components/NoteRow';
import { useNoteMap } from '../hooks/useNoteMap';
import { useNoteTexts } from '../hooks/useNoteTexts';

const LEGEND = ['overdue', ...NOTE_STATES] as const;

export function NoteMapScreen(): ReactElement {
  const { t } = useTranslation();
  const vm = useNoteMap();
  const pins = useNoteTexts().pins(vm.notes);
  const unplaced = vm.notes.length - pins.length;

  return (
    <Screen
      header={<DetailHeader title={t('fieldNotes.mapTitle')} />}
      footer={
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
          {LEGEND.filter(state =>
            pins.some(pin => pin.tone === STATE_TONES[state]),
          ).map(state => (
            <View key={state} className="flex-row items-center gap-1">
              <PinDot isSmall tone={STATE_TONES[state]} />
              <Text variant="caption">{t(`fieldNotes.states.${state}`)}</Text>
            </View>
          ))}
          {unplaced > 0 && (
            <Text variant="caption" tone="muted">
              {t('fieldNotes.offMap', { count: unplaced })}
            </Text>
          )}
          {vm.notes.length === 0 && (
            <Text variant="caption" tone="muted">
              {t('fieldNotes.noneFiltered')}
            </Text>
          )}
        </View>
      }
    >
      <PageColumn className="gap-3 py-3">
        <NoteFilters filter={vm.filter} onChange={vm.setFilter} />
        <ProblemNotice
          problem={vm.source.problem}
          onRetry={vm.source.refresh}
        />
      </PageColumn>
      <SiteMap isFull site={vm.site} pins={pins} onPinsPress={vm.choose} />
      {vm.chosen.length > 0 && (
        <Sheet
          hasOwnScroll
          title={t('fieldNotes.notesHere')}
          onClose={() => vm.choose([])}
        >
          <FlatList
            className="grow-0"
            contentContainerClassName="gap-3 px-[24px] pb-6 pt-2"
            data={vm.chosen}
            renderItem={({ item }) => (
              <NoteRow note={item} onPress={() => vm.openNote(item)} />
            )}
          />
        </Sheet>
      )}
    </Screen>
  );
}
