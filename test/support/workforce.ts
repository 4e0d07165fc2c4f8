import { attendanceApi } from '../../core/contracts/attendance';
import { workerImportApi } from '../../core/contracts/workerImport';
import { workerApi } from '../../core/contracts/workers';
import { instantAt } from '../../core/domain/calendar';
import { daysAgo, TIME_ZONE } from './company';

export const addWorker = (client, projectId, fields = {}) =>
  client.call(workerApi.create, {
    projectId,
    name: 'Ramesh Jadhav',
    kind: 'muster',
    dailyWage: '800',
    joinedAt: daysAgo(400),
    ...fields,
  });

/** A time on the test project's clock. */
export const siteClock = (date, time) => instantAt(TIME_ZONE, date, time);

/** Present at the test project's site at 08:30, or now if that is still to come. */
export const markOf = (worker, date, fields = {}) => ({
  workerId: worker.id,
  date,
  status: 'present',
  otHours: '0',
  markedAt: [siteClock(date, '08:30'), new Date().toISOString()].sort()[0],
  lat: 18.52,
  lng: 73.85,
  ...fields,
});

export const workerSheet = (projectId, ...lines) => ({
  projectId,
  file: new File([lines.join('\n')], 'workers.csv'),
});

/** Adds "Worker 0001" and so on, each at 800 a day. */
export async function addCrew({ admin, projectId }, size) {
  const lines = Array.from(
    { length: size },
    (_, index) => `Worker ${String(index + 1).padStart(4, '0')},800`,
  );
  const { id } = await admin.call(
    workerImportApi.preview,
    workerSheet(projectId, 'Name,Daily wage', ...lines),
  );
  await admin.call(workerImportApi.commit, { id });
  return (await admin.call(workerApi.list, { projectId, limit: 500 })).items;
}

export const storedMarks = async ({ admin, projectId }) =>
  (await admin.call(attendanceApi.list, { projectId, limit: 500 })).items;
