import { ledgerApi } from '../../../../core/contracts/ledger';
import { useNavigator } from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';

/** The row of a record's detail card that leads to its entry, for those who may read the ledger. */
export function useEntryLink(
  id: string | null | undefined,
): { label: string; value: string; onPress(): void } | null {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const navigator = useNavigator();
  return id && can(ledgerApi.entry)
    ? {
        label: t('ledger.title'),
        value: t('ledger.seeEntry'),
        onPress: () => navigator.navigate('LedgerEntry', { id }),
      }
    : null;
}
