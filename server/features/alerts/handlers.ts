import { eq } from 'drizzle-orm';
import { alertApi } from '../../../core/contracts/alerts';
import { one } from '../../shared/database/records';
import { handle, type Route } from '../../shared/http/route';
import { readChoices, saveChoice } from './choices';
import { findAlerts, listAlerts, markRead } from './inbox';
import { alerts } from './tables';

export const routes: Route[] = [
  handle(alertApi.list, listAlerts),

  handle(alertApi.markRead, async (context, { id }) => {
    const isThisAlert = eq(alerts.id, id);
    await markRead(context, isThisAlert);
    return one(
      findAlerts(context, isThisAlert, { limit: 1 }).then(page => page.items),
    );
  }),

  handle(alertApi.markAllRead, context => markRead(context)),

  handle(alertApi.choices, readChoices),

  handle(alertApi.choose, async (context, choice) => {
    await saveChoice(context, choice);
    return readChoices(context);
  }),
];
