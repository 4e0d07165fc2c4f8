export { OUTBOX } from './outbox';
export { useUnsentCount } from './useOutbox';
export {
  useNewestItem,
  usePendingItems,
  type PendingItem,
} from './usePendingItems';
export { useQueuedWrite } from './useQueuedWrite';
export type { Urgency } from './useOutbox';
