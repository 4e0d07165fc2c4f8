import { pathParameters, type Operation } from './operation';

export interface EncodedRequest {
  method: Operation['method'];
  /** The path with its query. */
  url: string;
  headers: Record<string, string>;
  body?: string | FormData;
}

type Field = [name: string, value: unknown];

const encodeQuery = (fields: Field[]): string =>
  fields
    .filter(([, value]) => value !== null)
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');

function encodeMultipart(fields: Field[]): FormData {
  const form = new FormData();
  for (const [name, value] of fields) {
    form.append(
      name,
      name === 'file' || typeof value === 'string'
        ? (value as Blob | string)
        : JSON.stringify(value),
    );
  }
  return form;
}

/** Spreads an operation's input over path, query and body. */
export function encodeRequest(
  operation: Operation,
  input: Record<string, unknown>,
): EncodedRequest {
  const { method } = operation;
  const path = operation.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(input[name])),
  );
  const inPath = pathParameters(operation);
  const fields = Object.entries(input).filter(
    ([name, value]) => value !== undefined && !inPath.includes(name),
  );
  if (method === 'GET') {
    const query = encodeQuery(fields);
    return { method, url: query ? `${path}?${query}` : path, headers: {} };
  }
  if (operation.uploadMegabytes) {
    return { method, url: path, headers: {}, body: encodeMultipart(fields) };
  }
  return {
    method,
    url: path,
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(Object.fromEntries(fields)),
  };
}
