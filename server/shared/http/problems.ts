import { STATUS_CODES } from 'node:http';
import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { i18n, TFunction } from 'i18next';
import {
  describeRefusal,
  ProblemError,
  type Problem,
} from '../../../core/contracts/problem';
import { notFound, Refusal } from '../../../core/domain/refusal';
import { LANGUAGES } from '../../../core/locales/catalogue';
import { databaseError } from '../database/connect';
import { malformed, tooLarge } from './readInput';

const FOREIGN_KEY_VIOLATION = '23503';
const BAD_DATA_CLASS = '22';

export const translatorFor = (
  translator: i18n,
  request: FastifyRequest,
): TFunction =>
  translator.getFixedT(
    LANGUAGES.find(language =>
      request.headers['accept-language']?.startsWith(language),
    ) ?? 'en',
  );

function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  const code = databaseError(error)?.code;
  if (code === FOREIGN_KEY_VIOLATION) {
    return error instanceof DrizzleQueryError &&
      error.query.startsWith('delete')
      ? new Refusal('inUse')
      : notFound();
  }
  const { statusCode = 500 } = error as FastifyError;
  if (statusCode === 413) {
    return tooLarge(1);
  }
  return statusCode < 500 || code?.startsWith(BAD_DATA_CLASS)
    ? malformed()
    : new Refusal('serverFault', { status: 500 });
}

export const problemFor = (error: unknown, t: TFunction): Problem =>
  error instanceof ProblemError
    ? error.problem
    : describeRefusal(asRefusal(error), t);

export const sendProblem = (
  reply: FastifyReply,
  problem: Problem,
): FastifyReply =>
  reply
    .status(problem.status)
    .type('application/problem+json')
    .send({
      type: 'about:blank',
      title: STATUS_CODES[problem.status],
      ...problem,
    });
