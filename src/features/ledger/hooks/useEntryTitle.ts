import { useTranslation } from 'react-i18next';
import type { HashedFields } from '../../../../core/domain/chain';
import { entryTitle } from '../../../../core/locales/entryTitle';

export function useEntryTitle(): (entry: HashedFields) => string {
  const { t } = useTranslation();
  return entry => entryTitle(t, entry);
}
