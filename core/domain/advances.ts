import Big from 'big.js';
import { larger, smaller, type Decimal, type Numeric } from './decimal';
import { percentOf, toMoney, totalOf } from './money';

export interface OpenAdvance {
  id: string;
  amount: Decimal;
  recovered: Decimal;
  /** The part of what is outstanding that does not lower the balance yet. */
  notYetDue: Decimal;
  recoveryPct: Decimal | null;
}

export interface RecoveryTerms {
  /** A bill's work before tax, or a worker's earnings in a run. Instalments are a share of it. */
  earned: Decimal;
  /** What would be paid if there were no advances; `earned` unless given. Recovery never takes more. */
  payable?: Decimal;
  /** The most of `earned` that recovery may take. Under 100, what is left is deferred so that the net can be paid. */
  capPct?: Decimal;
  /** On the final bill, or when the worker leaves, all the rest falls due. */
  isFinal?: boolean;
}

export interface RecoveryStep {
  advanceId: string;
  /** Comes off the net. */
  recovered: Decimal;
  /** Posts: above zero as an instalment, below zero as a deferral. */
  fallsDue: Decimal;
}

export interface RecoveryPlan {
  total: Decimal;
  steps: RecoveryStep[];
}

export const outstandingOf = (
  advance: Pick<OpenAdvance, 'amount' | 'recovered'> & { isOffset?: boolean },
): Big =>
  advance.isOffset ? Big(0) : Big(advance.amount).minus(advance.recovered);

/** What one bill, or one worker's line of a run, recovers. `advances` come oldest first. */
export function planRecovery(
  advances: readonly OpenAdvance[],
  { earned, payable = earned, capPct = '100', isFinal = false }: RecoveryTerms,
  currency: string,
): RecoveryPlan {
  const shareOfEarned = (pct: Decimal): Decimal =>
    percentOf(larger(earned, '0'), pct, currency);
  const isCapped = Big(capPct).lt(100);
  const shouldDeferRest = isCapped && !isFinal && Big(payable).gt(0);
  let room = larger(
    isCapped ? smaller(payable, shareOfEarned(capPct)) : payable,
    '0',
  );
  const take = (wanted: Numeric): Big => {
    const taken = smaller(wanted, room);
    room = room.minus(taken);
    return taken;
  };

  // What is already due has lowered the balance, so it goes first: else the net could not be paid.
  const dues = advances.map(advance => {
    const due = outstandingOf(advance).minus(isFinal ? 0 : advance.notYetDue);
    return { advance, due, taken: take(due) };
  });
  const steps = dues
    .map(({ advance: { id, notYetDue, recoveryPct }, due, taken }) => {
      const instalment = isFinal
        ? Big(0)
        : take(
            recoveryPct
              ? smaller(notYetDue, shareOfEarned(recoveryPct))
              : notYetDue,
          );
      const deferred = shouldDeferRest ? due.minus(taken) : 0;
      return {
        advanceId: id,
        recovered: toMoney(taken.plus(instalment), currency),
        fallsDue: toMoney(
          isFinal ? notYetDue : instalment.minus(deferred),
          currency,
        ),
      };
    })
    .filter(step => !Big(step.recovered).eq(0) || !Big(step.fallsDue).eq(0));
  return {
    total: totalOf(
      steps.map(step => step.recovered),
      currency,
    ),
    steps,
  };
}

/**
 * An advance after a step is taken back. Later steps may have built on it, and then `fallsDue` is
 * what must be posted to keep the part not yet due between nothing and all that is outstanding.
 */
export function undoRecoveryStep(
  advance: OpenAdvance & { isOffset: boolean },
  step: Omit<RecoveryStep, 'advanceId'>,
  currency: string,
): { recovered: Decimal; notYetDue: Decimal; fallsDue: Decimal } {
  const recovered = toMoney(
    Big(advance.recovered).minus(step.recovered),
    currency,
  );
  const restored = Big(advance.notYetDue).plus(step.fallsDue);
  const notYetDue = smaller(
    larger(restored, '0'),
    outstandingOf({ ...advance, recovered }),
  );
  return {
    recovered,
    notYetDue: toMoney(notYetDue, currency),
    fallsDue: toMoney(restored.minus(notYetDue), currency),
  };
}
