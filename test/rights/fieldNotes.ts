import { fieldNoteApi } from '../../core/contracts/fieldNotes';
import { syncApi } from '../../core/contracts/sync';
import { noteInput } from '../support/fieldNotes';
import { right } from '../support/rights/right';
import { queued } from '../support/sync';

const MANAGERS = ['admin', 'engineer'];
const READERS = [...MANAGERS, 'contractor'];

const written = async world => ({
  id: (await world.admin.call(fieldNoteApi.create, noteInput(world))).id,
});
const withParty = async world => ({
  ...(await written(world)),
  partyId: world.partyId,
});
const withText = async world => ({
  ...(await written(world)),
  text: 'It was like that before',
});
const resolved = async world => ({
  id: (await world.admin.call(fieldNoteApi.resolve, await written(world))).id,
});

export const rights = [
  right(fieldNoteApi.list, READERS, async world => {
    await written(world);
    return { projectId: world.projectId, partyId: world.partyId };
  }),
  right(fieldNoteApi.read, READERS, written),
  right(fieldNoteApi.events, READERS, resolved),
  right(fieldNoteApi.create, MANAGERS, world => noteInput(world)),
  right(
    syncApi.send,
    MANAGERS,
    world => ({
      deviceId: 'a test phone',
      items: [queued('fieldNote', noteInput(world))],
    }),
    {
      newIds: ['items.0.id'],
      innerStatus: body => body.results[0].problem?.status,
    },
  ),
  right(fieldNoteApi.update, MANAGERS, withParty),
  right(fieldNoteApi.assign, MANAGERS, withParty),
  right(fieldNoteApi.resolve, MANAGERS, written),
  right(fieldNoteApi.reopen, MANAGERS, resolved),
  right(fieldNoteApi.close, MANAGERS, resolved),
  right(fieldNoteApi.charge, MANAGERS, withParty),
  right(fieldNoteApi.reply, READERS, withText),
  right(fieldNoteApi.dispute, ['contractor'], withText),
  right(fieldNoteApi.reportFix, ['contractor'], written),
];
