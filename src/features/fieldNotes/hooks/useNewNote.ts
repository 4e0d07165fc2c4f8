import { useEffect, useState } from 'react';
import {
  fieldNoteKind,
  type fieldNoteApi,
} from '../../../../core/contracts/fieldNotes';
import type { InputOf } from '../../../../core/contracts/operation';
import { toPenalty } from '../../../../core/domain/fieldNotes';
import { usePorts } from '../../../shared/application/services';
import { useTranslation } from '../../../shared/application/translation';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import { useQueuedWrite } from '../../../shared/infrastructure/outbox';
import { useDialogs } from '../../../shared/ui';

// The search runs while the user writes. Saving waits only this much longer for it.
const LAST_CHANCE_MS = 1500;

export type NoteInput = InputOf<typeof fieldNoteApi.create>;
type Place = Pick<NoteInput, 'lat' | 'lng'>;

interface NewNoteViewModel {
  initialValues: Partial<NoteInput>;
  locationStatus: 'locating' | 'located' | 'noLocationHint';
  /** There once a search has found nothing. */
  locateAgain?(): void;
  save(input: NoteInput): Promise<void>;
}

/** A note that is being mended keeps the time and place at which it was first written. */
export function useNewNote(mended: NoteInput | undefined): NewNoteViewModel {
  const { t } = useTranslation();
  const { locator, device } = usePorts();
  const projectId = useProject().id;
  const { currency } = useWorkspace();
  const dialogs = useDialogs();
  const queue = useQueuedWrite(fieldNoteKind);
  const locate = (): Promise<Place | null> =>
    locator.locate().catch(() => null);
  const [search, setSearch] = useState<Promise<Place | null>>(() =>
    mended ? Promise.resolve(mended) : locate(),
  );
  const [locationStatus, setLocationStatus] =
    useState<NewNoteViewModel['locationStatus']>('locating');
  useEffect(() => {
    setLocationStatus('locating');
    void search.then(place =>
      setLocationStatus(
        typeof place?.lat === 'number' ? 'located' : 'noLocationHint',
      ),
    );
  }, [search]);

  return {
    locationStatus,
    locateAgain:
      locationStatus === 'noLocationHint' && !mended
        ? () => setSearch(locate())
        : undefined,
    initialValues: mended ?? {
      projectId,
      type: 'quality',
      capturedAt: device.now(),
    },
    async save(input) {
      const penalty = toPenalty(input.penalty, currency);
      const place = await Promise.race([
        search,
        new Promise<null>(resolve =>
          setTimeout(() => resolve(null), LAST_CHANCE_MS),
        ),
      ]);
      await queue({
        ...input,
        penalty,
        lat: place?.lat ?? null,
        lng: place?.lng ?? null,
      });
      dialogs.toast(t('fieldNotes.saved'));
    },
  };
}
