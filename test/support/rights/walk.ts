import { randomUUID } from 'node:crypto';
import { getIn, setIn } from 'final-form';
import { pathParameters } from '../../../core/contracts/operation';
import { signUp, visitor } from '../company';
import { EVERY_ROLE } from './right';

const IDS = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

const idsIn = text => text.match(IDS) ?? [];

function pathsOfIds(value, path = []) {
  if (typeof value === 'string') {
    return idsIn(value)[0] === value ? [path.join('.')] : [];
  }
  return Object.entries(value ?? {}).flatMap(([key, inner]) =>
    pathsOfIds(inner, [...path, key]),
  );
}

async function send(row, client, input) {
  const response = await client
    .with({ 'idempotency-key': randomUUID() })
    .send(row.operation, input);
  const text = await response.text();
  const body = response.headers.get('content-type')?.includes('json')
    ? JSON.parse(text)
    : undefined;
  const status = (response.ok && row.innerStatus?.(body)) || response.status;
  return { status, isOk: status < 300, text, items: body?.items };
}

const faultUnless = (isRight, attempt, { status, text }) =>
  isRight ? [] : [`${attempt}: ${status} ${text.slice(0, 300)}`];

/** A caller who is allowed, with an input that is good for them. */
export async function prepare(row, world, role) {
  const caller =
    world[role] ?? (role === 'anyone' ? visitor() : await signUp());
  return { caller, input: await row.makeInput({ ...world, caller, role }) };
}

async function tryWithoutTheRight(row, world, { input }) {
  const barred = Array.isArray(row.who)
    ? [...EVERY_ROLE, 'outsider'].filter(role => !row.who.includes(role))
    : [];
  const attempts = [
    ...(row.who === 'anyone' ? [] : [['no token', visitor(), 401]]),
    ...barred.map(role => [role, world[role], 403]),
  ];
  const faults = attempts.map(async ([name, client, status]) => {
    const answer = await send(row, client, input);
    return faultUnless(
      answer.status === status,
      `${name} should get ${status}`,
      answer,
    );
  });
  return (await Promise.all(faults)).flat();
}

/** A filter may answer with nothing, just as it does for an id that doesn't exist. All else is 404. */
async function tryForeignIds(row, { caller }, input, paths) {
  const answer = await send(row, caller, input);
  const isFilter =
    row.operation.method === 'GET' &&
    !paths.some(path => pathParameters(row.operation).includes(path));
  const attempt = `another company’s ${paths.join(' and ')} should get 404`;
  if (!isFilter || !answer.isOk) {
    return faultUnless(answer.status === 404, attempt, answer);
  }
  const unknown = await send(
    row,
    caller,
    paths.reduce((made, path) => setIn(made, path, randomUUID()), input),
  );
  return faultUnless(
    !answer.items?.length &&
      answer.text.replace(IDS, '') === unknown.text.replace(IDS, ''),
    `${attempt} or nothing`,
    answer,
  );
}

async function tryAnotherCompany(row, ours, theirs) {
  const paths = pathsOfIds(ours.input).filter(
    path => !row.newIds?.includes(path),
  );
  const faults = [];
  for (const path of paths) {
    faults.push(
      await tryForeignIds(
        row,
        ours,
        setIn(ours.input, path, getIn(theirs.input, path)),
        [path],
      ),
    );
  }
  if (paths.length > 1) {
    faults.push(await tryForeignIds(row, ours, theirs.input, paths));
  }
  if (row.operation.method === 'GET') {
    const [mine, other] = await Promise.all(
      [ours, theirs].map(({ caller, input }) => send(row, caller, input)),
    );
    faults.push(
      faultUnless(
        !idsIn(mine.text).some(id => other.text.includes(id)),
        'two companies should share no id',
        other,
      ),
    );
  }
  return faults.flat();
}

async function tryAnotherContractor(row, { rival, party }, { caller, input }) {
  const answer = await send(row, rival, input);
  const attempt = 'another contractor should get 403, 404 or nothing';
  if (!answer.isOk) {
    return faultUnless([403, 404].includes(answer.status), attempt, answer);
  }
  const isSilentOnParty = ![party.id, party.name].some(mark =>
    answer.text.includes(mark),
  );
  if (row.isSharedByContractors || !answer.items) {
    return faultUnless(
      row.isSharedByContractors && isSilentOnParty,
      attempt,
      answer,
    );
  }
  const { items } = await send(row, caller, input);
  return faultUnless(
    isSilentOnParty &&
      !items.some(item =>
        answer.text.includes(item.id ?? JSON.stringify(item)),
      ),
    attempt,
    answer,
  );
}

/** Every way in which the server departs from a row. Refusals come first, so that success proves their input good. */
export async function walk(row, ourWorld, theirWorld) {
  const faults = [];
  for (const [index, role] of [row.who].flat().entries()) {
    const ours = await prepare(row, ourWorld, role);
    if (index === 0) {
      faults.push(await tryWithoutTheRight(row, ourWorld, ours));
      faults.push(
        await tryAnotherCompany(
          row,
          ours,
          await prepare(row, theirWorld, role),
        ),
      );
    }
    if (role === 'contractor') {
      faults.push(await tryAnotherContractor(row, ourWorld, ours));
    }
    const answer = await send(row, ours.caller, ours.input);
    faults.push(faultUnless(answer.isOk, `${role} should succeed`, answer));
  }
  return faults.flat();
}
