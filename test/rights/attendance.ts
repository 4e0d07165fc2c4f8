import { attendanceApi, attendanceKind } from '../../core/contracts/attendance';
import { syncApi } from '../../core/contracts/sync';
import { today } from '../support/company';
import { right } from '../support/rights/right';
import { queued } from '../support/sync';
import { addWorker, markOf } from '../support/workforce';

const KEEPERS = ['admin', 'supervisor'];
const READERS = ['admin', 'supervisor', 'engineer'];

const newMark = async ({ admin, projectId }) =>
  markOf(await addWorker(admin, projectId), today());
const marked = async world =>
  world.admin.call(attendanceApi.mark, await newMark(world));

export const rights = [
  right(attendanceApi.list, READERS, async world => {
    const { projectId, workerId } = await marked(world);
    return { projectId, workerId };
  }),
  right(attendanceApi.read, READERS, async world => ({
    id: (await marked(world)).id,
  })),
  right(attendanceApi.mark, KEEPERS, newMark),
  right(attendanceApi.edit, KEEPERS, async world => ({
    id: (await marked(world)).id,
    status: 'half',
  })),
  right(attendanceApi.today, ['admin'], async world => {
    await marked(world);
    return {};
  }),
  right(
    syncApi.send,
    KEEPERS,
    async world => ({
      deviceId: 'a phone',
      items: [queued(attendanceKind, await newMark(world))],
    }),
    {
      newIds: ['items.0.id'],
      innerStatus: body => body.results[0].problem?.status,
    },
  ),
];
