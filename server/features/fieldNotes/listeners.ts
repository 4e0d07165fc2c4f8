import { eq } from 'drizzle-orm';
import { NOTE_READERS } from '../../../core/domain/fieldNotes';
import type { Listener, MemberContext } from '../../shared/context';
import { owned, visibleParty } from '../../shared/database/records';
import { on } from '../../shared/events';
import { deleteOnClose } from '../erasure';
import { entriesOffset } from '../ledger';
import { showPhotosOf } from '../photos';
import { showOffsetOnNote } from './chargeNote';
import { fieldNotes, noteEvents } from './tables';

const isVisibleIn =
  (table: typeof fieldNotes | typeof noteEvents) =>
  async (context: MemberContext, id: string): Promise<boolean> =>
    NOTE_READERS.includes(context.role) &&
    (await context.tx.$count(
      table,
      owned(
        context,
        table,
        eq(table.id, id),
        visibleParty(context, table.partyId),
      ),
    )) > 0;

export const listeners: Listener[] = [
  showPhotosOf('fieldNote', isVisibleIn(fieldNotes)),
  showPhotosOf('noteEvent', isVisibleIn(noteEvents)),
  on(entriesOffset, showOffsetOnNote),
  deleteOnClose(noteEvents),
  deleteOnClose(fieldNotes),
];
