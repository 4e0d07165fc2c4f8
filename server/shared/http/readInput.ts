import querystring from 'node:querystring';
import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import type { TFunction } from 'i18next';
import type { Operation } from '../../../core/contracts/operation';
import {
  checkInput,
  invalidInput,
  ProblemError,
} from '../../../core/contracts/problem';
import { Refusal } from '../../../core/domain/refusal';

export const MEGABYTE = 1024 * 1024;

export const tooLarge = (megabytes: number): Refusal =>
  new Refusal('tooLarge', { status: 413, params: { megabytes } });

export const malformed = (): Refusal =>
  new Refusal('malformedRequest', { status: 400 });

/** React Native percent-encodes a file's name. */
const toFile = async (part: MultipartFile): Promise<File> =>
  new File([await part.toBuffer()], querystring.unescape(part.filename), {
    type: part.mimetype,
  });

async function readUpload(
  request: FastifyRequest,
  megabytes: number,
): Promise<Record<string, unknown>> {
  if (Number(request.headers['content-length']) > (megabytes + 1) * MEGABYTE) {
    throw tooLarge(megabytes);
  }
  const fields: Record<string, unknown> = {};
  try {
    const limits = {
      fileSize: megabytes * MEGABYTE,
      files: 1,
      fields: 10,
      fieldSize: MEGABYTE / 10,
    };
    for await (const part of request.parts({ limits })) {
      fields[part.fieldname] =
        part.type === 'file' ? await toFile(part) : part.value;
    }
  } catch (error) {
    throw error instanceof
      request.server.multipartErrors.RequestFileTooLargeError
      ? tooLarge(megabytes)
      : malformed();
  }
  return fields;
}

/** A parameter with nothing after its `=` counts as left out. */
const readQuery = ({ query }: FastifyRequest): object =>
  Object.fromEntries(
    Object.entries(query as object).filter(([, value]) => value !== ''),
  );

export async function readInput(
  request: FastifyRequest,
  operation: Operation,
  t: TFunction,
): Promise<Record<string, unknown>> {
  const body = operation.uploadMegabytes
    ? await readUpload(request, operation.uploadMegabytes)
    : request.body;
  const sent = operation.method === 'GET' ? readQuery(request) : (body ?? {});
  if (typeof sent !== 'object' || Array.isArray(sent)) {
    throw malformed();
  }
  const { value, errors } = checkInput(
    operation.input,
    { ...sent, ...(request.params as object) },
    t,
  );
  if (errors) {
    throw new ProblemError(invalidInput(errors, t));
  }
  return value;
}
