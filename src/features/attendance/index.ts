import { attendanceApi } from '../../../core/contracts/attendance';
import type { AppSlice } from '../../shared/application/slice';

export const attendanceSlice: AppSlice = {
  offlineReads: [
    {
      operation: attendanceApi.list,
      input: ({ projectId, today }) => ({ projectId, date: today }),
      isWholeList: true,
    },
  ],
};
