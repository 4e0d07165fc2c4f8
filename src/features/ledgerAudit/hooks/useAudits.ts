import { useEffect, useState } from 'react';
import {
  ledgerAuditApi,
  type ChainBreak,
  type LedgerAudit,
} from '../../../../core/contracts/ledgerAudit';
import type { Head } from '../../../../core/domain/chain';
import { Refusal } from '../../../../core/domain/refusal';
import { isSignedWith } from '../../../../core/domain/statement';
import type { Loadable } from '../../../shared/application/loadable';
import { useNavigator } from '../../../shared/application/navigation';
import {
  useAction,
  useRead,
  useWrite,
} from '../../../shared/infrastructure/query';
import { usePickStatement } from '../../statements';

const PROGRESS_EVERY_MS = 1000;
const AUDITS_SHOWN = 8;

interface AuditsViewModel {
  /** The one on show, which is the newest until another is chosen, and then the rest. */
  audits: Loadable<LedgerAudit[]>;
  show(id: string): void;
  isBusy: boolean;
  start(): void;
  startAgainstStatement(): void;
  /** What a press on the break does, if it names an entry or a party. */
  linkOf(found: ChainBreak): (() => void) | undefined;
}

export function useAudits(): AuditsViewModel {
  const navigator = useNavigator();
  const { isBusy, run } = useAction();
  const pickStatement = usePickStatement();
  const [shownId, show] = useState<string>();
  const startAudit = useWrite(ledgerAuditApi.start);
  const start = async (keptHead: Partial<Head>): Promise<void> =>
    show((await startAudit(keptHead)).id);
  const fetchSeal = useWrite(ledgerAuditApi.seal);
  const page = useRead(ledgerAuditApi.list, { limit: AUDITS_SHOWN });
  const { refresh, isRefreshing } = page;
  const isRunning = !!page.data?.items.some(audit => !audit.findings);

  useEffect(() => {
    const timer =
      isRunning && !isRefreshing
        ? setTimeout(refresh, PROGRESS_EVERY_MS)
        : undefined;
    return () => clearTimeout(timer);
  }, [isRunning, isRefreshing, refresh]);

  return {
    audits: {
      ...page,
      data:
        page.data &&
        [...page.data.items].sort(
          (a, b) => Number(b.id === shownId) - Number(a.id === shownId),
        ),
    },
    show,
    isBusy,
    start: () => run(() => start({})),
    startAgainstStatement: () =>
      run(async () => {
        const statement = await pickStatement();
        if (!statement) {
          return;
        }
        // A head from anywhere else would raise a false alarm.
        if (!isSignedWith(statement, (await fetchSeal({})).publicKey)) {
          throw new Refusal('statementNotOurs');
        }
        await start({ seq: statement.head.seq, hash: statement.head.hash });
      }),
    linkOf({ entryId, partyId }) {
      if (entryId) {
        return () => navigator.navigate('LedgerEntry', { id: entryId });
      }
      return partyId
        ? () => navigator.navigate('PartyLedger', { id: partyId })
        : undefined;
    },
  };
}
