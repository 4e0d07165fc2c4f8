import type { TFunction } from 'i18next';
import {
  describeRefusal,
  ProblemError,
  type Problem,
} from '../../../core/contracts/problem';
import { Refusal } from '../../../core/domain/refusal';

/** Whatever was thrown, as something to show. Status 0 means that no server answered. */
export function toProblem(error: unknown, t: TFunction): Problem {
  if (error instanceof ProblemError) {
    return error.problem;
  }
  if (error instanceof Refusal) {
    return describeRefusal(error, t);
  }
  console.error(error);
  return { status: 0, code: 'unexpected', detail: t('problems.unexpected') };
}

/** Whether the same call might work if it is simply sent again. */
export const isRetryable = ({ status }: Problem): boolean =>
  status === 0 || status >= 500;
