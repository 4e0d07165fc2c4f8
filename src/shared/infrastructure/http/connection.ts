import type { i18n } from 'i18next';
import { fileAnswer } from '../../../../core/contracts/fields';
import type {
  InputOf,
  Operation,
  OutputOf,
} from '../../../../core/contracts/operation';
import { ProblemError, type Problem } from '../../../../core/contracts/problem';
import { encodeRequest } from '../../../../core/contracts/request';
import type { ProblemCode } from '../../../../core/locales/catalogue';
import type { Network } from '../../application/ports/network';
import { serviceToken } from '../../application/services';

const TIMEOUT_MS = 20_000;

export interface Download {
  fileName: string;
  mediaType: string;
  content: Blob;
}

export type AnswerOf<Op extends Operation> =
  OutputOf<Op> extends { mediaType: string; content: unknown }
    ? Download
    : OutputOf<Op>;

/** One call to the server, with no notion of who is signed in. It fails only with a `ProblemError`. */
export interface Connection {
  serverUrl(): string;
  send<Op extends Operation>(
    operation: Op,
    input: InputOf<Op>,
    headers?: Record<string, string>,
  ): Promise<AnswerOf<Op>>;
}

export const CONNECTION = serviceToken<Connection>('connection');

export const hasStatus = (
  error: unknown,
  status: number,
): error is ProblemError =>
  error instanceof ProblemError && error.problem.status === status;

async function readAnswer(
  operation: Operation,
  response: Response,
): Promise<unknown> {
  const mediaType = response.headers.get('content-type')?.split(';')[0];
  if (mediaType === 'application/problem+json') {
    throw new ProblemError((await response.json()) as Problem);
  }
  if (!response.ok) {
    throw new Error(
      'Something other than our server answered, such as a proxy or a Wi-Fi portal',
    );
  }
  if (operation.output === fileAnswer) {
    const fileName = decodeURIComponent(
      response.headers.get('content-disposition')?.split("''")[1] ?? '',
    );
    return { fileName, mediaType, content: await response.blob() };
  }
  return response.status === 204 ? undefined : response.json();
}

export function createConnection(
  network: Network,
  serverUrl: () => string,
  translator: i18n,
): Connection {
  const noAnswer = (code: ProblemCode): ProblemError =>
    new ProblemError({
      status: 0,
      code,
      detail: translator.t(`problems.${code}`),
    });

  return {
    serverUrl,
    async send(operation, input, extraHeaders) {
      const { url, headers, ...request } = encodeRequest(operation, input);
      const timeout = new AbortController();
      const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
      try {
        const response = await network.fetch(serverUrl() + url, {
          ...request,
          headers: {
            ...headers,
            ...extraHeaders,
            'accept-language': translator.language,
          },
          signal: timeout.signal,
        });
        return (await readAnswer(operation, response)) as never;
      } catch (error) {
        throw error instanceof ProblemError
          ? error
          : noAnswer(timeout.signal.aborted ? 'timedOut' : 'unreachable');
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
