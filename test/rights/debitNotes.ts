import { debitNoteApi } from '../../core/contracts/debitNotes';
import { right } from '../support/rights/right';

const WRITERS = ['admin', 'engineer'];
const READERS = [...WRITERS, 'contractor'];

const newNote = ({ projectId, partyId }) => ({
  projectId,
  partyId,
  amount: '100',
  reason: 'Crane hire',
});
const drafted = async world => ({
  id: (await world.admin.call(debitNoteApi.create, newNote(world))).id,
});
const posted = async world =>
  world.admin.call(debitNoteApi.approve, await drafted(world));

export const rights = [
  right(debitNoteApi.list, READERS, async world => {
    const { projectId, partyId } = await posted(world);
    return { projectId, partyId };
  }),
  right(debitNoteApi.read, READERS, async world => ({
    id: (await posted(world)).id,
  })),
  right(debitNoteApi.create, WRITERS, newNote),
  right(debitNoteApi.update, WRITERS, async world => ({
    ...(await drafted(world)),
    partyId: world.partyId,
  })),
  right(debitNoteApi.remove, WRITERS, drafted),
  right(debitNoteApi.approve, ['admin'], drafted),
  right(debitNoteApi.reject, ['admin'], drafted),
];
