import {
  boqImportApi,
  type BoqPreview,
  type ImportedItem,
} from '../../../../core/contracts/boqImport';
import { lineAmount } from '../../../../core/domain/money';
import { useFormats } from '../../../shared/application/formats';
import { useSectionLink } from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import { useWrite } from '../../../shared/infrastructure/query';
import { useSheetImport, type SheetImport } from '../../../shared/sheets';

interface BoqImportModel {
  projectName: string;
  flow: SheetImport<BoqPreview>;
  total: { figure: string; caption: string } | undefined;
  quantityOf(item: ImportedItem): string;
  rateOf(item: ImportedItem): string;
  amountOf(item: ImportedItem): string;
}

export function useBoqImport(): BoqImportModel {
  const { t } = useTranslation();
  const formats = useFormats();
  const showBoq = useSectionLink()('Site', 'boq');
  const project = useProject();
  const { currency } = useWorkspace();
  const upload = useWrite(boqImportApi.preview);
  const flow = useSheetImport({
    preview: sheet => upload({ projectId: project.id, ...sheet }),
    commit: useWrite(boqImportApi.commit),
    onDone: showBoq,
  });
  const preview = flow.reading?.preview;

  return {
    projectName: project.name,
    flow,
    total: preview && {
      figure: formats.money(preview.total),
      caption: t('boqImport.priced', {
        priced: preview.pricedItems,
        unpriced: preview.itemCount - preview.pricedItems,
      }),
    },
    quantityOf: ({ plannedQty, unit }) =>
      plannedQty ? formats.quantity(plannedQty, unit) : t('boq.rateOnly'),
    rateOf: ({ rate }) => (rate ? formats.rate(rate) : t('boq.unpriced')),
    amountOf: ({ plannedQty, rate }) =>
      plannedQty && rate
        ? formats.money(lineAmount(plannedQty, rate, currency))
        : '–',
  };
}
