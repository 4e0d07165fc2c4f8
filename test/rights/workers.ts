import { workerImportApi } from '../../core/contracts/workerImport';
import { workerApi } from '../../core/contracts/workers';
import { daysAgo, today } from '../support/company';
import { right } from '../support/rights/right';
import { addWorker, workerSheet } from '../support/workforce';

const KEEPERS = ['admin', 'supervisor'];
const READERS = ['admin', 'supervisor', 'engineer'];

const aWorker =
  (input = {}, fields = {}) =>
  async ({ admin, projectId }) => ({
    id: (await addWorker(admin, projectId, fields)).id,
    ...input,
  });

const anUpload = ({ projectId }) =>
  workerSheet(projectId, 'Name,Daily wage', 'Ramesh Jadhav,800');

export const rights = [
  right(workerApi.list, READERS, async ({ admin, projectId }) => {
    await addWorker(admin, projectId);
    return { projectId };
  }),
  right(workerApi.read, READERS, aWorker()),
  right(workerApi.create, KEEPERS, ({ projectId, partyId }) => ({
    projectId,
    contractorId: partyId,
    name: 'Ramesh Jadhav',
    kind: 'piece',
    pieceRate: '12.5',
    joinedAt: today(),
  })),
  right(workerApi.update, KEEPERS, world =>
    aWorker({ contractorId: world.partyId })(world),
  ),
  right(workerApi.leave, KEEPERS, aWorker({ leftAt: daysAgo(1) })),
  right(
    workerApi.rejoin,
    KEEPERS,
    aWorker({ joinedAt: daysAgo(1) }, { leftAt: daysAgo(9) }),
  ),
  right(workerApi.erase, ['admin'], aWorker()),
  right(workerApi.remove, KEEPERS, aWorker()),
  right(workerImportApi.preview, KEEPERS, anUpload),
  right(workerImportApi.commit, KEEPERS, async world => ({
    id: (await world.caller.call(workerImportApi.preview, anUpload(world))).id,
    confirmDuplicate: true,
  })),
];
