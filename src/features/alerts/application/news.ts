import type { Alert, AlertPage } from '../../../../core/contracts/alerts';

interface News {
  arrived: Alert[];
  /** Read, here or on another device, or withdrawn. */
  gone: Alert[];
}

const missingFrom = (page: AlertPage, alerts: Alert[]): Alert[] =>
  alerts.filter(({ id }) => page.items.every(item => item.id !== id));

/** What changed between two pages of unread alerts. */
export function compareUnread(before: AlertPage, now: AlertPage): News {
  // Behind a full page stand older alerts, which are no news when they move up.
  const horizon = (before.nextCursor && before.items.at(-1)?.createdAt) || '';
  return {
    arrived: missingFrom(before, now.items).filter(
      ({ createdAt }) => createdAt > horizon,
    ),
    gone: missingFrom(now, before.items),
  };
}
