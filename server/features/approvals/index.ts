export { approvalColumns } from './columns';
export { decide, lockAndRead, type ApprovalSubject } from './decide';
export {
  afterEdit,
  afterOffset,
  asNewDraft,
  refuseIfDecided,
  withTimelines,
} from './timeline';
