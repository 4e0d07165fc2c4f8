import {
  boqImportApi,
  type ImportedItem,
} from '../../../core/contracts/boqImport';
import { handle, type Route } from '../../shared/http/route';
import { previewStore } from '../../shared/sheets/previews';
import { appendBoqItems } from '../boq';
import { findProject } from '../projects';
import { readBoq } from './readBoq';

const previews = previewStore<ImportedItem>('boq');

export const routes: Route[] = [
  handle(
    boqImportApi.preview,
    async (context, { projectId, file, options }) => {
      await findProject(context, projectId);
      const bytes = await file.bytes();
      const { pricedItems, total, ...reading } = await readBoq(
        bytes,
        context.currency,
        options,
      );
      const preview = await previews.save(context, {
        ...reading,
        targetId: projectId,
        bytes,
      });
      return { ...preview, pricedItems, total };
    },
  ),

  handle(boqImportApi.commit, (context, input) =>
    previews.commit(context, input, (projectId, items) =>
      appendBoqItems(context, projectId, items),
    ),
  ),
];
