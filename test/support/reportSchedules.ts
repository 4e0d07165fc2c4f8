import { setTimeout as wait } from 'node:timers/promises';
import { reportScheduleApi } from '../../core/contracts/reportSchedules';
import { isOnItsWay } from '../../core/domain/reportSchedules';

/** A schedule's history, once nothing in it is on its way. */
export async function settledDeliveries(client, { id }) {
  for (;;) {
    const { items } = await client.call(reportScheduleApi.deliveries, { id });
    if (!items.some(({ state }) => isOnItsWay(state))) {
      return items;
    }
    await wait(100);
  }
}
