import { finalAccountOf } from '../../../core/domain/ledger';
import { ADMINS } from '../../../core/domain/roles';
import type { Listener } from '../../shared/context';
import { owned } from '../../shared/database/records';
import { on } from '../../shared/events';
import { raiseAlert } from '../alerts';
import { companyClosed, partyAnonymised } from '../erasure';
import { readBalance } from './balances';
import { ledgerReasons } from './tables';

export const listeners: Listener[] = [
  on(partyAnonymised, async (context, { partyId }) => {
    const open = finalAccountOf(await readBalance(context, partyId));
    if (!open.eq(0)) {
      await raiseAlert(context, {
        kind: 'sumOpenAfterErasure',
        refId: partyId,
        to: { roles: ADMINS },
        params: { partyId, amount: open.abs().toFixed() },
      });
    }
  }),
  on(companyClosed, async context => {
    await context.tx.delete(ledgerReasons).where(owned(context, ledgerReasons));
  }),
];
