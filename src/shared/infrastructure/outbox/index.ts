export { OUTBOX } from './outbox';
export {
  usePendingItems,
  useUnsentCount,
  type PendingItem,
} from './usePendingItems';
export { useQueuedWrite } from './useQueuedWrite';
