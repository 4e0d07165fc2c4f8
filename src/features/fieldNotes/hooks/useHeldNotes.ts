import { useMemo } from 'react';
import {
  fieldNoteApi,
  fieldNoteKind,
  type FieldNote,
} from '../../../../core/contracts/fieldNotes';
import type { LoadableList } from '../../../shared/application/loadable';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import { usePendingItems } from '../../../shared/infrastructure/outbox';
import { useWholeList } from '../../../shared/infrastructure/query';
import { useFirms } from '../../parties';
import type { ShownNote } from '../application/shownNote';

const JUST_WRITTEN = {
  isPending: true,
  state: 'open',
  claim: null,
  outcome: null,
  resolvedAt: null,
  ledgerEntryId: null,
  offsetAmount: '0',
  isClockAhead: false,
} as const;

/** Puts the notes that only this device has on top of the server's. */
export function useWithQueuedNotes(
  source: LoadableList<FieldNote>,
): LoadableList<ShownNote> {
  const { user } = useWorkspace();
  const firms = useFirms().data;
  const queued = usePendingItems(fieldNoteKind, source);
  const data = useMemo(() => {
    const unseen = queued
      .filter(item => !source.data?.some(note => note.id === item.id))
      .map(
        ({ id, input, record }): ShownNote =>
          record ?? {
            ...JUST_WRITTEN,
            ...input,
            id,
            photos: input.photoIds ?? [],
            lat: input.lat ?? null,
            lng: input.lng ?? null,
            partyId: input.partyId ?? null,
            partyName:
              firms?.find(firm => firm.id === input.partyId)?.name ?? null,
            penalty: input.penalty ?? null,
            dueDate: input.dueDate ?? null,
            receivedAt: input.capturedAt,
            createdBy: user.id,
            createdByName: user.name,
          },
      );
    return unseen.length > 0
      ? [...unseen.reverse(), ...(source.data ?? [])]
      : source.data;
  }, [queued, source.data, firms, user]);
  return { ...source, data };
}

/** The project's notes. Those that aren't closed are there offline too. */
export function useHeldNotes(
  shouldHoldClosed: boolean = false,
): LoadableList<ShownNote> {
  return useWithQueuedNotes(
    useWholeList(fieldNoteApi.list, {
      projectId: useProject().id,
      withoutClosed: !shouldHoldClosed,
    }),
  );
}
