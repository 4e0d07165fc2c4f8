import type { TFunction } from 'i18next';
import type { Figure } from '../domain/ledger';

interface Titled extends Pick<Figure, 'kind' | 'purpose'> {
  reversesId: string | null;
}

/** `ownName` is the company's word for the entry's purpose, where it has one. */
export function entryTitle(
  t: TFunction,
  { purpose, reversesId, ...entry }: Titled,
  ownName?: string | null,
): string {
  const kind = t(`ledger.kinds.${entry.kind}`);
  const title =
    ownName ?? (purpose ? t(`ledger.purposes.${purpose}`, { kind }) : kind);
  return reversesId ? t('ledger.offsetOf', { entry: title }) : title;
}
