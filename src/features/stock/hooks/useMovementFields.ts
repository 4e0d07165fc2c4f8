import { zeroOrMore } from '../../../../core/contracts/fields';
import type { Day } from '../../../../core/domain/calendar';
import { lineAmount } from '../../../../core/domain/money';
import type { MovementKind } from '../../../../core/domain/stock';
import { onSiteQty } from '../../../../core/domain/stockLimits';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import { useFieldValue } from '../../../shared/ui';
import { useMaterial } from './useMaterials';

interface MovementFieldsViewModel {
  today: Day;
  unit: string | undefined;
  qtyHint: string | undefined;
  /** The receipt's total, in which a mistyped figure stands out. */
  rateHint: string | undefined;
  isFromVendor: boolean;
  isRejected: boolean;
  hasDestination: boolean;
}

export function useMovementFields(kind: MovementKind): MovementFieldsViewModel {
  const { t } = useTranslation();
  const formats = useFormats();
  const { today, currency } = useWorkspace();
  const { data: material } = useMaterial(useFieldValue<string>('materialId'));
  const purpose = useFieldValue('purpose');
  const isFromSite =
    Boolean(useFieldValue('isAlreadyIssued')) ||
    purpose === 'siteWastage' ||
    kind === 'return';
  const qty = zeroOrMore.safeParse(useFieldValue('qty')).data;
  const rate = zeroOrMore.safeParse(useFieldValue('rate')).data;
  return {
    today,
    unit: material?.unit,
    qtyHint:
      material &&
      t(isFromSite ? 'stock.onSiteOf' : 'stock.onHandOf', {
        qty: formats.quantity(
          isFromSite ? onSiteQty(material) : material.onHand,
          material.unit,
        ),
      }),
    rateHint:
      qty &&
      rate &&
      `${t('common.total')}: ${formats.money(lineAmount(qty, rate, currency))}`,
    isFromVendor: kind === 'receive' && !purpose,
    isRejected: useFieldValue('qualityGrade') === 'reject',
    hasDestination: kind === 'issue' || isFromSite,
  };
}
