import { useTranslation } from 'react-i18next';
import type { HashedFields } from '../../../../core/domain/chain';

export function useEntryTitle(): (entry: HashedFields) => string {
  const { t } = useTranslation();
  return ({ purpose, reversesId, ...entry }) => {
    const kind = t(`ledger.kinds.${entry.kind}`);
    const title = purpose ? t(`ledger.purposes.${purpose}`, { kind }) : kind;
    return reversesId ? t('ledger.offsetOf', { entry: title }) : title;
  };
}
