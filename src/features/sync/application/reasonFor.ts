import type { TFunction } from 'i18next';
import type { Problem } from '../../../../core/contracts/problem';

/** Why an item was not accepted, for someone who no longer has its form open. */
export const reasonFor = (
  problem: Problem | undefined,
  t: TFunction,
): string =>
  problem?.code === 'notFound'
    ? t('sync.namesSomethingGone')
    : [
        ...new Set([problem?.detail, ...Object.values(problem?.errors ?? {})]),
      ].join(' ');
