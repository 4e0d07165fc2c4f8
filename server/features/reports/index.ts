import { reportApi } from '../../../core/contracts/reports';
import { handle } from '../../shared/http/route';
import type { ServerSlice } from '../../shared/slice';
import { previewReport } from './previewReport';
import { renderReport } from './renderReport';

export { renderReport };

export const reportsSlice: ServerSlice = {
  routes: [
    handle(reportApi.file, renderReport),
    handle(reportApi.preview, previewReport),
  ],
};
