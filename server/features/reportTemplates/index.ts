import { reportTemplateApi } from '../../../core/contracts/reportTemplates';
import { handle } from '../../shared/http/route';
import type { ServerSlice } from '../../shared/slice';
import { deleteOnClose } from '../erasure';
import { listTemplates, readTemplate } from './queries';
import { reportTemplates } from './tables';
import {
  createTemplate,
  removeTemplate,
  updateTemplate,
} from './writeTemplate';

export { findTemplate } from './queries';
export { templateRemoved } from './writeTemplate';

export const reportTemplatesSlice: ServerSlice = {
  routes: [
    handle(reportTemplateApi.list, listTemplates),
    handle(reportTemplateApi.read, (context, { id }) =>
      readTemplate(context, id),
    ),
    handle(reportTemplateApi.create, createTemplate),
    handle(reportTemplateApi.update, updateTemplate),
    handle(reportTemplateApi.remove, removeTemplate),
  ],
  listeners: [deleteOnClose(reportTemplates)],
};
