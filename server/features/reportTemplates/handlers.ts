import { reportTemplateApi } from '../../../core/contracts/reportTemplates';
import { handle, type Route } from '../../shared/http/route';
import { listTemplates, readTemplate } from './queries';
import {
  createTemplate,
  removeTemplate,
  updateTemplate,
} from './writeTemplate';

export const routes: Route[] = [
  handle(reportTemplateApi.list, listTemplates),
  handle(reportTemplateApi.read, (context, { id }) =>
    readTemplate(context, id),
  ),
  handle(reportTemplateApi.create, createTemplate),
  handle(reportTemplateApi.update, updateTemplate),
  handle(reportTemplateApi.remove, removeTemplate),
];
