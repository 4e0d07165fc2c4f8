import { boqImportApi } from '../../core/contracts/boqImport';
import { right } from '../support/rights/right';
import { csv } from '../support/sheetFiles';

const anUpload = ({ projectId }) => ({
  projectId,
  file: new File(
    [
      csv(
        'Code,Description,Unit,Quantity,Rate',
        `C1,Concrete ${crypto.randomUUID()},m3,10,50`,
      ),
    ],
    'boq.csv',
  ),
});

export const rights = [
  right(boqImportApi.preview, ['admin', 'engineer'], anUpload),
  right(boqImportApi.commit, ['admin', 'engineer'], async world => ({
    id: (await world.caller.call(boqImportApi.preview, anUpload(world))).id,
    confirmDuplicate: true,
  })),
];
