export { ApprovalButtons } from './components/ApprovalButtons';
export { ApprovalList } from './components/ApprovalList';
export { ApprovalTimeline } from './components/ApprovalTimeline';
export { useApprovalPill } from './hooks/useApprovalPill';
