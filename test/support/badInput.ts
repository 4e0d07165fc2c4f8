import { randomUUID } from 'node:crypto';
import { getIn, setIn } from 'final-form';
import { NUMBER_LIMIT } from '../../core/domain/decimal';

const HALF_A_CHARACTER = '\ud800';
const LARGEST = String(Number(NUMBER_LIMIT) - 1);

const asCursor = value =>
  Buffer.from(JSON.stringify(value)).toString('base64url');

const NUMBERS = [
  '-0',
  '-1',
  '0.000001',
  LARGEST,
  `-${LARGEST}`,
  '9'.repeat(60),
  '1e400',
  'NaN',
  0,
  -1,
  0.5,
  2 ** 31,
  2 ** 53 - 1,
  1e308,
];
const TEXTS = [
  ' ',
  'a\0b',
  HALF_A_CHARACTER,
  `𝕏%_\\'"{{x}}$t(y)`,
  '__proto__',
  'x'.repeat(5000),
];
const DATES = [
  '2027-02-30',
  '0000-01-01',
  '1970-01-01',
  '2199-12-31',
  '9999-12-31',
].flatMap(day => [day, `${day}T00:00:00+23:59`]);
const CURSORS = [
  '\0',
  asCursor([]),
  asCursor([{}, '\0']),
  asCursor(['x', 'y']),
  asCursor(null),
];
const WRONG_TYPES = [undefined, null, true, false, [], [null], {}];
const FILES = ['', '\0', 'PK\x03\x04', 'a,b\n"'].map(
  content => new File([content], '%E0%A4%\0.csv'),
);

const isContainer = value =>
  typeof value === 'object' && value !== null && !(value instanceof Blob);

/** The dotted path of every field, and of the first item of every list. */
const pathsIn = (value, prefix = '') =>
  Object.entries(Array.isArray(value) ? value.slice(0, 1) : value).flatMap(
    ([key, inner]) => [
      prefix + key,
      ...(isContainer(inner) ? pathsIn(inner, `${prefix}${key}.`) : []),
    ],
  );

/** Numbers and dates mean nothing to a field of free text. */
function valuesFor(path, schema, input) {
  const isAccepted = value =>
    schema.safeParse(setIn(input, path, value)).success;
  if (path === 'file') {
    return [...FILES, 'x', undefined];
  }
  if (path === 'cursor') {
    return CURSORS;
  }
  const isFreeText = isAccepted('any words at all') && !isAccepted(true);
  return [
    ...TEXTS,
    ...WRONG_TYPES,
    ...(isFreeText ? [] : [...NUMBERS, ...DATES]),
  ];
}

function spoilersOf(path, good, values) {
  return [
    ...values.map(value => ({
      label: JSON.stringify(value)?.slice(0, 40),
      change: () => value,
    })),
    ...(Array.isArray(good)
      ? [{ label: 'doubled', change: list => [...list, ...list] }]
      : []),
  ].map(({ label, change }) => ({
    name: `${path} = ${label}`,
    spoil: input => setIn(input, path, change(getIn(input, path))) ?? {},
  }));
}

/**
 * Ways to spoil one field of a good input. Most end at the contract, which the server shares with
 * this test, so each field gets one of those, by turns, and every value that reaches the handler.
 */
export function findSpoilers({ input: schema, path: route, method }, good) {
  const paths = new Set([...Object.keys(schema.shape), ...pathsIn(good)]);
  return [...paths].flatMap((path, index) => {
    // Half a character can't be put into a URL.
    const isInUrl = method === 'GET' || route.includes(`:${path}`);
    const spoilers = spoilersOf(
      path,
      getIn(good, path),
      valuesFor(path, schema, good).filter(
        value => !isInUrl || value !== HALF_A_CHARACTER,
      ),
    );
    const stopped = spoilers.filter(
      ({ spoil }) => !schema.safeParse(spoil(good)).success,
    );
    const sample = stopped[(route.length + index * 7) % stopped.length];
    return spoilers.filter(each => each === sample || !stopped.includes(each));
  });
}

/** `/sync` reports a fault inside an answer of 200. */
export async function trySpoiled(caller, operation, input) {
  const response = await caller
    .with({ 'idempotency-key': randomUUID() })
    .send(operation, input);
  const text = await response.text().catch(() => null);
  return {
    isTaken: response.ok,
    isFault:
      response.status >= 500 || text === null || text.includes('"serverFault"'),
  };
}
