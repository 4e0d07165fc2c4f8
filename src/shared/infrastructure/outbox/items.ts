import type { Problem } from '../../../../core/contracts/problem';
import type { SyncKindName, SyncResult } from '../../../../core/contracts/sync';
import type { Instant } from '../../../../core/domain/calendar';

export const ITEM_FORMAT = 1;

interface Verdict {
  status: SyncResult['status'];
  record?: unknown;
  problem?: Problem;
  /** In milliseconds, to compare with when a cached read was made. */
  answeredAt: number;
  /** The user has seen the alert about a refusal or a conflict. */
  isTold?: boolean;
}

export interface OutboxItem {
  format: typeof ITEM_FORMAT;
  id: string;
  /** Its place in the queue. */
  position: number;
  projectId: string;
  op: { kind: SyncKindName; payload: Record<string, unknown> };
  createdAt: Instant;
  /** Sends that failed. */
  attempts: number;
  /** Those of them that failed while the server took other calls. */
  faults: number;
  /** Raised to have the server judge a refused item again. */
  revision: number;
  verdict?: Verdict;
}

export const isWaiting = ({ verdict }: OutboxItem): boolean => !verdict;

export const isApplied = ({ verdict }: OutboxItem): boolean =>
  verdict?.status === 'applied';

export const isSetAside = (item: OutboxItem): boolean =>
  !isWaiting(item) && !isApplied(item);

export const photosOf = ({ op }: OutboxItem): string[] =>
  (op.payload.photoIds as string[] | null | undefined) ?? [];

/** Whether data read from the server at that time needs the item laid over it. */
export const isMissingFrom = (
  readAt: number,
  { verdict }: OutboxItem,
): boolean =>
  !verdict || (verdict.status === 'applied' && verdict.answeredAt >= readAt);

export const isUntold = (item: OutboxItem): boolean =>
  isSetAside(item) && !item.verdict?.isTold;
