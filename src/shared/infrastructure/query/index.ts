export { useAction } from './useAction';
export { useFileShare } from './useFileShare';
export { usePagedList, useRead, useWholeList } from './useRead';
export { useReadInView } from './useReadInView';
export { useWrite, type Write } from './useWrite';
export { useIsOnline } from './useIsOnline';
