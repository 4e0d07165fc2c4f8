import { v7 as newId } from 'uuid';
import { workerImportApi } from '../../../core/contracts/workerImport';
import { workerApi } from '../../../core/contracts/workers';
import { deleteOwned, findOwned } from '../../shared/database/records';
import { handle, type Route } from '../../shared/http/route';
import { parties } from '../parties';
import { addWorkers } from './addWorkers';
import { leave, rejoin } from './changeStints';
import { eraseWorker } from './eraseWorker';
import { commitImport, previewImport } from './importWorkers';
import { listWorkers, readWorker } from './queries';
import { workers } from './tables';
import { updateWorker } from './updateWorker';

export const routes: Route[] = [
  handle(workerApi.list, listWorkers),
  handle(workerApi.read, (context, { id }) => readWorker(context, id)),

  handle(workerApi.create, async (context, { projectId, ...worker }) => {
    const id = newId();
    await addWorkers(context, projectId, [{ ...worker, id }]);
    return readWorker(context, id);
  }),

  handle(workerApi.update, async (context, input) => {
    await updateWorker(context, input);
    return readWorker(context, input.id);
  }),

  handle(workerApi.leave, async (context, { id, leftAt }) => {
    await leave(context, id, leftAt);
    return readWorker(context, id);
  }),

  handle(workerApi.rejoin, async (context, { id, joinedAt }) => {
    await rejoin(context, id, joinedAt);
    return readWorker(context, id);
  }),

  handle(workerApi.erase, async (context, { id }) => {
    await eraseWorker(context, id);
    return readWorker(context, id);
  }),

  handle(workerApi.remove, async (context, { id }) => {
    const { partyId } = await findOwned(context, workers, id);
    await deleteOwned(context, workers, id);
    await deleteOwned(context, parties, partyId);
  }),

  handle(workerImportApi.preview, previewImport),
  handle(workerImportApi.commit, commitImport),
];
