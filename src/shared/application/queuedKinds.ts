import type { ParseKeys } from 'i18next';
import { createContext, type ComponentType } from 'react';
import type {
  InputOf,
  Operation,
  OutputOf,
} from '../../../core/contracts/operation';
import type { SyncKind } from '../../../core/contracts/sync';

export interface SummaryProps<Op extends Operation> {
  input: InputOf<Op>;
  /** The record that stands, in a conflict. */
  serverCopy: OutputOf<Op> | null;
}

export interface MendProps<Op extends Operation> {
  input: InputOf<Op>;
  onClose(): void;
}

/** How the Sync screen shows and mends one kind of queued item. */
export interface QueuedKind<Op extends Operation = Operation> {
  kind: SyncKind<Op>;
  label: ParseKeys;
  Summary: ComponentType<SummaryProps<Op>>;
  MendSheet?: ComponentType<MendProps<Op>>;
}

export const showQueued = <Op extends Operation>(
  kind: SyncKind<Op>,
  look: NoInfer<Omit<QueuedKind<Op>, 'kind'>>,
): QueuedKind => ({ kind, ...look }) as unknown as QueuedKind;

/** The id of the refused item that a queued write below it replaces. */
export const MendingContext = createContext<string | null>(null);
