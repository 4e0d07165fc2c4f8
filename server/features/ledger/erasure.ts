import { finalAccountOf } from '../../../core/domain/ledger';
import { ADMINS } from '../../../core/domain/roles';
import type { Listener } from '../../shared/context';
import { on } from '../../shared/events';
import { raiseAlert } from '../alerts';
import { deleteOnClose, partyAnonymised } from '../erasure';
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
  deleteOnClose(ledgerReasons),
];
