export type Deliver = () => Promise<void>;

export interface Subscribers {
  /** Delivers soon, and after each change, until the returned function is called. */
  add(companyId: string, deliver: Deliver): () => void;
  wake(companyId: string): void;
  wakeAll(): void;
}

/** Few enough that a burst of alerts, or of reconnections, leaves the pool to requests. */
const CONCURRENT_DELIVERIES = 3;

/** The open sockets of this process. Changes that arrive while one waits its turn cost one delivery. */
export function createSubscribers(): Subscribers {
  const byCompany = new Map<string, Set<Deliver>>();
  const waiting = new Set<Deliver>();
  const running = new Set<Deliver>();

  function startWaiting(): void {
    for (const deliver of waiting) {
      if (running.size === CONCURRENT_DELIVERIES) {
        return;
      }
      if (!running.has(deliver)) {
        waiting.delete(deliver);
        running.add(deliver);
        void deliver().finally(() => {
          running.delete(deliver);
          startWaiting();
        });
      }
    }
  }

  function schedule(subscribers: Iterable<Deliver> = []): void {
    for (const deliver of subscribers) {
      waiting.add(deliver);
    }
    startWaiting();
  }

  return {
    wake: companyId => schedule(byCompany.get(companyId)),
    wakeAll: () => byCompany.forEach(schedule),
    add(companyId, deliver) {
      const colleagues = byCompany.get(companyId) ?? new Set();
      byCompany.set(companyId, colleagues.add(deliver));
      schedule([deliver]);
      return () => {
        waiting.delete(deliver);
        colleagues.delete(deliver);
        if (colleagues.size === 0) {
          byCompany.delete(companyId);
        }
      };
    },
  };
}
