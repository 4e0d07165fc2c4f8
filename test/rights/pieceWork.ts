import { pieceWorkApi, pieceWorkKind } from '../../core/contracts/pieceWork';
import { syncApi } from '../../core/contracts/sync';
import { day, ON_PIECE_RATE, payrollOf } from '../support/payroll';
import { right } from '../support/rights/right';
import { queued } from '../support/sync';

const KEEPERS = ['admin', 'supervisor'];
const READERS = [...KEEPERS, 'engineer'];

const newEntry = async world => ({
  workerId: (await payrollOf(world).hire(ON_PIECE_RATE)).id,
  boqItemId: (await world.addBoqItem()).id,
  qty: '5',
  date: day(1),
});
const logged = async world =>
  world.admin.call(pieceWorkApi.log, await newEntry(world));

export const rights = [
  right(pieceWorkApi.list, READERS, async world => {
    const { projectId, workerId } = await logged(world);
    return { projectId, workerId };
  }),
  right(pieceWorkApi.totals, READERS, async world => ({
    projectId: (await logged(world)).projectId,
  })),
  right(pieceWorkApi.read, READERS, async world => ({
    id: (await logged(world)).id,
  })),
  right(pieceWorkApi.log, KEEPERS, newEntry),
  right(pieceWorkApi.correct, KEEPERS, async world => ({
    id: (await logged(world)).id,
    qty: '4',
    reason: 'Mistyped',
  })),
  right(
    syncApi.send,
    KEEPERS,
    async world => ({
      deviceId: 'a phone',
      items: [queued(pieceWorkKind, await newEntry(world))],
    }),
    {
      newIds: ['items.0.id'],
      innerStatus: body => body.results[0].problem?.status,
    },
  ),
];
