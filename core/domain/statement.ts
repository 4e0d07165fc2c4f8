import { ed25519 } from '@noble/curves/ed25519.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import canonicalize from 'canonicalize';
import { statementSchema, type Statement } from '../contracts/statements';
import { headTextToSign, textToHash, type ChainedEntry } from './chain';
import { isSameStanding, standingOf } from './ledger';
import { Refusal } from './refusal';

export interface StatementCheck {
  name:
    | 'signature'
    | 'hashes'
    | 'seal'
    | 'balance'
    | 'olderStatement'
    | 'sameKey'
    | 'history';
  isPassed: boolean;
  /** The entries at fault. */
  entries: ChainedEntry[];
}

/** The signature covers every other field. */
export const statementTextToSign = (
  statement: Omit<Statement, 'signature'>,
): string => canonicalize({ ...statement, signature: undefined }) ?? '';

/** The first half of the key's SHA-256, in groups that can be read out. */
export const fingerprintOf = (publicKey: string): string =>
  bytesToHex(sha256(hexToBytes(publicKey)))
    .slice(0, 32)
    .toUpperCase()
    .replace(/(.{4})\B/g, '$1 ');

export function readStatement(text: string): Statement {
  try {
    const content: unknown = JSON.parse(text.trim());
    statementSchema.parse(content);
    // Parsing drops unknown fields, and one that was added must spoil the signature.
    return content as Statement;
  } catch {
    throw new Refusal('notAStatement');
  }
}

function isValidSignature(
  publicKey: string,
  signature: string | null,
  textOf: () => string,
): boolean {
  try {
    return ed25519.verify(
      hexToBytes(signature ?? ''),
      utf8ToBytes(textOf()),
      hexToBytes(publicKey),
      { zip215: false },
    );
  } catch {
    return false;
  }
}

export const isSignedWith = (
  statement: Statement,
  publicKey: string,
): boolean =>
  isValidSignature(publicKey, statement.signature, () =>
    statementTextToSign(statement),
  );

const verdict = (
  name: StatementCheck['name'],
  isPassed: boolean,
  entries: ChainedEntry[] = [],
): StatementCheck => ({
  name,
  isPassed: isPassed && entries.length === 0,
  entries,
});

function isOutOfChain(
  entry: ChainedEntry,
  before: ChainedEntry | undefined,
): boolean {
  const isIntact =
    bytesToHex(sha256(utf8ToBytes(textToHash(entry.prevHash, entry)))) ===
    entry.hash;
  // Other parties' entries may lie between two of ours, so only neighbours can be linked.
  const isInPlace =
    !before ||
    entry.seq > before.seq + 1 ||
    (entry.seq === before.seq + 1 && entry.prevHash === before.hash);
  return !isIntact || !isInPlace;
}

/** Needs nothing but the file. */
export function checkStatement(statement: Statement): StatementCheck[] {
  const { company, party, entries, head, publicKey } = statement;
  return [
    verdict('signature', isSignedWith(statement, publicKey)),
    verdict(
      'hashes',
      true,
      entries.filter(
        (entry, at) =>
          entry.companyId !== company.id ||
          entry.partyId !== party.id ||
          isOutOfChain(entry, entries[at - 1]),
      ),
    ),
    verdict(
      'seal',
      head.seq === 0 ||
        isValidSignature(publicKey, head.signature, () =>
          headTextToSign(company.id, head),
        ),
      entries.filter(
        ({ seq, hash }) =>
          seq > head.seq || (seq === head.seq && hash !== head.hash),
      ),
    ),
    verdict(
      'balance',
      isSameStanding(standingOf(entries, company.currency), statement),
    ),
  ];
}

export function inOrderOfIssue(
  a: Statement,
  b: Statement,
): [older: Statement, newer: Statement] {
  if (a.company.id !== b.company.id || a.party.id !== b.party.id) {
    throw new Refusal('statementsUnrelated');
  }
  return (Date.parse(a.issuedAt) - Date.parse(b.issuedAt) ||
    a.head.seq - b.head.seq) > 0
    ? [b, a]
    : [a, b];
}

/** Up to the older statement's head, the newer one must hold exactly the same entries. */
export function checkAgainstOlder(
  newer: Statement,
  older: Statement,
): StatementCheck[] {
  const textOf = (entry: ChainedEntry): string =>
    textToHash(entry.prevHash, entry);
  const stillThere = new Set(newer.entries.map(textOf));
  const known = new Set(older.entries.map(entry => entry.seq));
  const hasGrown =
    newer.head.seq > older.head.seq || newer.head.hash === older.head.hash;
  return [
    verdict(
      'olderStatement',
      checkStatement(older).every(check => check.isPassed),
    ),
    verdict('sameKey', newer.publicKey === older.publicKey),
    verdict('history', hasGrown, [
      ...older.entries.filter(entry => !stillThere.has(textOf(entry))),
      ...newer.entries.filter(
        ({ seq }) => seq <= older.head.seq && !known.has(seq),
      ),
    ]),
  ];
}
