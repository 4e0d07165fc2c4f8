import { DrizzleQueryError } from 'drizzle-orm';

interface LoggedError {
  [field: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

/** Drizzle's errors hold the query's parameters, and PostgreSQL's details hold rows. Neither may be logged. */
export function scrubError(thrown: Error): LoggedError {
  const isQueryError = thrown instanceof DrizzleQueryError;
  const error = isQueryError
    ? (thrown.cause ?? new Error('Query failed'))
    : thrown;
  return {
    type: error.name,
    message: error.message,
    stack: error.stack ?? '',
    query: isQueryError ? thrown.query : undefined,
  };
}
