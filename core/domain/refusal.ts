import type { ProblemCode } from '../locales/catalogue';

export interface RefusalOptions {
  /** 422, "refused by a rule", unless given. */
  status?: 400 | 401 | 403 | 404 | 409 | 413 | 422 | 429 | 500 | 503;
  /** Values for the placeholders in the code's message. */
  params?: Record<string, string | number>;
  /** The input field that the message belongs beside. */
  field?: string;
  /** The server's copy, in a conflict. */
  current?: unknown;
  /** Keeps what the call wrote, such as a count of wrong tries. */
  shouldCommit?: boolean;
}

/** A rule saying no. Its message is the `problems` entry of that code in the catalogues. */
export class Refusal extends Error {
  readonly code: ProblemCode;
  readonly options: RefusalOptions;

  constructor(code: ProblemCode, options: RefusalOptions = {}) {
    super(code);
    this.code = code;
    this.options = options;
  }
}

export const notSignedIn = (): Refusal =>
  new Refusal('notSignedIn', { status: 401 });

export const notAllowed = (): Refusal =>
  new Refusal('notAllowed', { status: 403 });

export const notFound = (): Refusal => new Refusal('notFound', { status: 404 });

export const conflict = (
  current: unknown,
  code: ProblemCode = 'movedOn',
): Refusal => new Refusal(code, { status: 409, current });
