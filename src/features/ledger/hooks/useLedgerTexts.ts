import Big from 'big.js';
import type { LedgerEntry } from '../../../../core/contracts/ledger';
import type { Decimal } from '../../../../core/domain/decimal';
import { effectOnBalance, leftToOffset } from '../../../../core/domain/ledger';
import { entryTitle } from '../../../../core/locales/entryTitle';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';

interface LedgerTexts {
  title(entry: LedgerEntry): string;
  /** What the entry does to the balance, with its sign. */
  effect(entry: LedgerEntry): string;
  offsetRemark(entry: LedgerEntry): string | null;
  /** Who owes whom, as the reader would say it. */
  whoOwes(balance: Decimal): string;
}

export function useLedgerTexts(): LedgerTexts {
  const { t } = useTranslation();
  const formats = useFormats();
  const isParty = useWorkspace().role === 'contractor';
  return {
    title: entry => entryTitle(t, entry),
    effect(entry) {
      const effect = effectOnBalance(entry);
      return (effect.gt(0) ? '+' : '') + formats.money(effect.toFixed());
    },
    offsetRemark(entry) {
      if (Big(entry.offsetAmount).eq(0)) {
        return null;
      }
      return leftToOffset(entry).eq(0)
        ? t('ledger.offsetWhole')
        : t('ledger.offsetPart', { amount: formats.money(entry.offsetAmount) });
    },
    whoOwes(balance) {
      if (Big(balance).eq(0)) {
        return t('ledger.settled');
      }
      return Big(balance).gt(0)
        ? t(isParty ? 'ledger.owedToYou' : 'ledger.youOwe')
        : t(isParty ? 'ledger.youOwe' : 'ledger.owesYou');
    },
  };
}
