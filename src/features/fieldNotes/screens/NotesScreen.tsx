import MapIcon from 'lucide-react-native/icons/map';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../../shared/application/translation';
import {
  IconButton,
  ListFrame,
  SearchField,
  Toolbar,
  useDisclosure,
} from '../../../shared/ui';
import { NewNoteSheet } from '../components/NewNoteSheet';
import { NoteBadges } from '../components/NoteBadges';
import { NoteFilters } from '../components/NoteFilters';
import { NoteRow } from '../components/NoteRow';
import { useNoteList } from '../hooks/useNoteList';
import { useNoteTexts } from '../hooks/useNoteTexts';

export function NotesScreen(): ReactElement {
  const { t } = useTranslation();
  const vm = useNoteList();
  const texts = useNoteTexts();
  const writing = useDisclosure();
  const write = {
    label: t('fieldNotes.newNote'),
    icon: Plus,
    onPress: writing.open,
  };

  return (
    <>
      <ListFrame
        source={vm.notes}
        header={
          <>
            <Toolbar actions={vm.isWriter ? [write] : []}>
              <View className="flex-row items-center gap-3">
                <View className="flex-1">
                  <SearchField
                    label={t('fieldNotes.search')}
                    value={vm.notes.search}
                    onChange={vm.notes.setSearch}
                  />
                </View>
                <IconButton
                  icon={MapIcon}
                  label={t('map.title')}
                  onPress={vm.openMap}
                />
              </View>
            </Toolbar>
            <NoteFilters filter={vm.filter} onChange={vm.setFilter} />
          </>
        }
        empty={
          vm.isFiltered
            ? {
                title: t('fieldNotes.noneFiltered'),
                hint: t('fieldNotes.noneFilteredHint'),
              }
            : {
                icon: NotebookPen,
                title: t('fieldNotes.emptyTitle'),
                hint: t(
                  vm.isWriter
                    ? 'fieldNotes.emptyHint'
                    : 'fieldNotes.emptyHintContractor',
                ),
                action: vm.isWriter ? write : undefined,
              }
        }
        renderRow={note => (
          <NoteRow note={note} onPress={() => vm.openNote(note)} />
        )}
        columns={[
          { label: t('common.date'), cell: texts.day, flex: 0.6 },
          {
            label: t('fieldNotes.fields.text'),
            cell: note => note.text,
            flex: 2.4,
          },
          {
            label: t('fieldNotes.fields.type'),
            cell: note => t(`fieldNotes.types.${note.type}`),
          },
          {
            label: t('fieldNotes.fields.partyId'),
            cell: note => note.partyName,
            flex: 1.3,
          },
          {
            label: t('fieldNotes.fields.penalty'),
            cell: texts.money,
            flex: 1.2,
          },
          {
            label: t('fieldNotes.state'),
            cell: note => (
              <NoteBadges
                pills={[
                  texts.state(note),
                  texts.due(note),
                  ...texts.badges(note),
                ]}
              />
            ),
            flex: 2.1,
          },
        ]}
        onRowPress={vm.openNote}
      />
      {writing.isOpen && <NewNoteSheet onClose={writing.close} />}
    </>
  );
}
