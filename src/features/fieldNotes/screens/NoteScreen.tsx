import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import { PhotoStrip } from '../../../shared/photos';
import {
  Button,
  ButtonRow,
  Card,
  DetailHeader,
  Grid,
  Loaded,
  Notice,
  ProblemNotice,
  Screen,
  ScrollBody,
  Section,
  Text,
  useDisclosure,
  useIsDesk,
} from '../../../shared/ui';
import { SiteMap } from '../../map';
import type { NoteAction } from '../application/noteActions';
import { ActionSheet } from '../components/ActionSheet';
import { NoteBadges } from '../components/NoteBadges';
import { NoteFacts } from '../components/NoteFacts';
import { NoteTimeline } from '../components/NoteTimeline';
import { useNoteDetail } from '../hooks/useNoteDetail';
import { useNoteTexts } from '../hooks/useNoteTexts';

export function NoteScreen(): ReactElement {
  const { t } = useTranslation();
  const vm = useNoteDetail();
  const texts = useNoteTexts();
  const acting = useDisclosure<NoteAction | 'edit'>();
  const buttons = vm.actions.map((action, index) => (
    <Button
      key={action}
      variant={index === 0 ? 'primary' : 'secondary'}
      label={t(
        `fieldNotes.actions.${action === 'assign' && vm.note.data?.state === 'assigned' ? 'reassign' : action}`,
      )}
      onPress={() => acting.open(action)}
    />
  ));
  const inFooter = useIsDesk() ? buttons.length : 2;

  return (
    <Screen
      header={
        <DetailHeader
          title={t('fieldNotes.note')}
          onEdit={vm.isEditable ? () => acting.open('edit') : undefined}
        />
      }
      footer={
        buttons.length > 0 && (
          <ButtonRow>{buttons.slice(0, inFooter)}</ButtonRow>
        )
      }
    >
      <ScrollBody>
        <Loaded source={vm.note}>
          {note => (
            <>
              {note.isPending && (
                <Notice tone="waiting" text={t('fieldNotes.pendingHint')} />
              )}
              <Grid columns={{ phone: 1, desk: 2 }}>
                <Card
                  title={t(`fieldNotes.types.${note.type}`)}
                  pill={texts.state(note)}
                >
                  <Text variant="input" selectable>
                    {note.text}
                  </Text>
                  <PhotoStrip ids={note.photos} />
                  <NoteBadges
                    pills={[texts.due(note), ...texts.badges(note)]}
                  />
                </Card>
                <NoteFacts note={note} onOpenCharge={vm.openCharge} />
              </Grid>
              {buttons.length > inFooter && (
                <ButtonRow>{buttons.slice(inFooter)}</ButtonRow>
              )}
              <Section
                title={t('fieldNotes.timeline')}
                action={
                  note.isPending
                    ? undefined
                    : {
                        label: t('fieldNotes.actions.reply'),
                        icon: MessageSquare,
                        onPress: () => acting.open('reply'),
                      }
                }
              >
                <NoteTimeline note={note} events={vm.events.data ?? []} />
                <ProblemNotice
                  problem={vm.events.problem}
                  onRetry={vm.events.refresh}
                />
              </Section>
              {vm.site && note.lat !== null && (
                <Section title={t('fieldNotes.location')}>
                  <SiteMap site={vm.site} pins={texts.pins([note])} />
                </Section>
              )}
              {acting.value && (
                <ActionSheet
                  action={acting.value}
                  note={note}
                  onClose={acting.close}
                />
              )}
            </>
          )}
        </Loaded>
      </ScrollBody>
    </Screen>
  );
}
