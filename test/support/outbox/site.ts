import { boqApi } from '../../../core/contracts/boq';
import { workerApi } from '../../../core/contracts/workers';
import { daysAgo, today } from '../company';
import { runSql } from '../database';
import { newStore } from '../stock';

/** A company with something to record for every kind, and the payloads that do so. */
export async function newSite() {
  const store = await newStore();
  const { admin, projectId, companyId } = store;
  const boqItem = await store.addBoqItem();
  return {
    ...store,
    boqItem,
    progress: (qty, fields = {}) => ({
      boqItemId: boqItem.id,
      qty,
      date: today(),
      ...fields,
    }),
    note: (fields = {}) => ({
      projectId,
      type: 'quality',
      text: 'Honeycombing at the base',
      capturedAt: new Date().toISOString(),
      lat: 18.5204,
      lng: 73.8567,
      ...fields,
    }),
    /** First marks for new workers, a hundred days each. */
    async marks(count) {
      const workers = await Promise.all(
        Array.from({ length: Math.ceil(count / 100) }, (_, index) =>
          admin.call(workerApi.create, {
            projectId,
            name: `Worker ${index}`,
            kind: 'muster',
            dailyWage: '800',
            joinedAt: daysAgo(200),
          }),
        ),
      );
      return Array.from({ length: count }, (_, index) => ({
        workerId: workers[Math.floor(index / 100)].id,
        date: daysAgo(index % 100),
        status: 'present',
        otHours: '0',
        markedAt: new Date().toISOString(),
        lat: 18.5204,
        lng: 73.8567,
      }));
    },
    installed: async () =>
      (await admin.call(boqApi.read, { id: boqItem.id })).installedQty,
    rowsOf: table =>
      runSql(`select * from ${table} where company_id = $1`, [companyId]),
  };
}

export const problemAnswer = async status =>
  new Response(
    JSON.stringify({ status, code: 'serverFault', detail: 'Out of order' }),
    { status, headers: { 'content-type': 'application/problem+json' } },
  );
