import type { Instant } from './calendar';
import type { Figure } from './ledger';

export const FIRST_PREV_HASH = '0'.repeat(64);

/** The end of a company's chain. */
export interface Head {
  seq: number;
  hash: string;
}

export interface HashedFields extends Figure {
  id: string;
  companyId: string;
  seq: number;
  projectId: string;
  partyId: string;
  refId: string | null;
  reversesId: string | null;
  postedAt: Instant;
}

export interface ChainedEntry extends HashedFields {
  prevHash: string;
  hash: string;
}

// For flat records of text and whole numbers, JSON with its keys in order is RFC 8785.

/** An entry's hash is the SHA-256 of this text. */
export const textToHash = (prevHash: string, entry: HashedFields): string =>
  prevHash +
  JSON.stringify({
    amount: entry.amount,
    companyId: entry.companyId,
    id: entry.id,
    kind: entry.kind,
    partyId: entry.partyId,
    postedAt: entry.postedAt,
    projectId: entry.projectId,
    purpose: entry.purpose ?? null,
    refId: entry.refId,
    reversesId: entry.reversesId,
    seq: entry.seq,
    v: 1,
  });

export const headTextToSign = (
  companyId: string,
  { hash, seq }: Head,
): string => JSON.stringify({ companyId, hash, seq, v: 1 });
