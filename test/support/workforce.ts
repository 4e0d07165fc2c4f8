import { workerApi } from '../../core/contracts/workers';
import { instantAt } from '../../core/domain/calendar';
import { daysAgo, TIME_ZONE } from './company';
import { csv } from './sheetFiles';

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
  file: new File([csv(...lines)], 'workers.csv'),
});
