import type { LedgerAudit } from '../../../../core/contracts/ledgerAudit';

export const OUTCOME_TONES = {
  running: 'moving',
  intact: 'done',
  broken: 'problem',
} as const;

export function outcomeOf({
  findings,
}: LedgerAudit): keyof typeof OUTCOME_TONES {
  if (!findings) {
    return 'running';
  }
  return findings.ok ? 'intact' : 'broken';
}
