export { approvalColumns, stepsWithoutReasons } from './columns';
export { decide } from './decide';
export { partyRecords } from './partyRecords';
export { lockAndRead, readAndAlert, type ApprovalSubject } from './subject';
export {
  afterEdit,
  afterOffset,
  asNewDraft,
  refuseIfDecided,
  stepOf,
} from './timeline';
