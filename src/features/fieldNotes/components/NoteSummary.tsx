import type { ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import { PhotoStrip } from '../../../shared/photos';
import { Text } from '../../../shared/ui';
import type { NoteInput } from '../hooks/useNewNote';

/** A queued note, as the Sync screen shows it. */
export function NoteSummary({ input }: { input: NoteInput }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="label">{t(`fieldNotes.types.${input.type}`)}</Text>
      <Text>{input.text}</Text>
      <PhotoStrip ids={input.photoIds ?? []} />
    </>
  );
}
