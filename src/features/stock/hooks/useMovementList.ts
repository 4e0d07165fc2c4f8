import {
  stockApi,
  stockTxnKind,
  type StockEntryInput,
  type StockTxn,
} from '../../../../core/contracts/stock';
import {
  directionOf,
  movementsOf,
  type MovementKind,
} from '../../../../core/domain/stock';
import { useFormats } from '../../../shared/application/formats';
import type { LoadableList } from '../../../shared/application/loadable';
import { useNavigator } from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import { useProject } from '../../../shared/application/workspace';
import { usePendingItems } from '../../../shared/infrastructure/outbox';
import { usePagedList } from '../../../shared/infrastructure/query';
import type { PillProps } from '../../../shared/ui';
import { usePendingPill } from '../../../shared/ui/basics/PendingPill';
import { useGradePill } from './useGradePill';
import { useMaterials } from './useMaterials';
import { usePlaceNames } from './usePlaceNames';

export interface MovementFilter {
  materialId?: string;
  kind?: MovementKind;
}

export interface MovementLine {
  id: string;
  kind: MovementKind;
  day: string;
  material: string;
  what: string;
  place: string;
  qty: string;
  value: string;
  pill: PillProps | undefined;
  open: (() => void) | undefined;
}

type Shown = StockEntryInput &
  Partial<Pick<StockTxn, 'purpose' | 'value' | 'cancelledAt'>>;

const SIGNS = { [-1]: '−', 0: '', 1: '+' };

export function useMovementList(
  filter: MovementFilter,
): LoadableList<MovementLine> {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigator = useNavigator();
  const placeOf = usePlaceNames();
  const gradePill = useGradePill();
  const pendingPill = usePendingPill();
  const materials = new Map(
    useMaterials().data?.map(material => [material.id, material]),
  );
  const stored = usePagedList(stockApi.list, {
    projectId: useProject().id,
    ...filter,
  });
  const storedIds = new Set(stored.data?.map(({ id }) => id));

  function lineOf(id: string, movement: Shown): MovementLine {
    const { kind, purpose, qualityGrade, cancelledAt, value } = movement;
    const material = materials.get(movement.materialId);
    const grade =
      qualityGrade && qualityGrade !== 'A'
        ? gradePill(qualityGrade)
        : undefined;
    return {
      id,
      kind,
      day: formats.day(movement.date),
      material: material?.name ?? '',
      what: t(purpose ? `stock.purposes.${purpose}` : `stock.kinds.${kind}`),
      place: placeOf(movement),
      qty:
        SIGNS[
          cancelledAt || purpose === 'siteWastage' ? 0 : directionOf(movement)
        ] + formats.quantity(movement.qty, material?.unit),
      value: value && !cancelledAt ? formats.money(value) : '',
      pill: cancelledAt
        ? { label: t('stock.cancelled'), tone: 'neutral' }
        : grade,
      open: () => navigator.navigate('StockMovement', { id }),
    };
  }

  // The return that is linked to wastage on site is book-keeping: one line tells of both.
  const isListed = ({ materialId, kind, purpose }: Shown): boolean =>
    (filter.materialId ?? materialId) === materialId &&
    (filter.kind ?? kind) === kind &&
    !(kind === 'return' && purpose);
  const queued = usePendingItems(stockTxnKind, stored)
    .filter(({ id }) => !storedIds.has(id))
    .flatMap(({ id, input, isPending }) =>
      movementsOf(input)
        .filter(isListed)
        .map((movement, part) => ({
          ...lineOf(`${id}/${part}`, movement),
          ...(isPending && { pill: pendingPill }),
          open: undefined,
        })),
    );
  const lines = [
    ...queued.reverse(),
    ...(stored.data ?? []).filter(isListed).map(row => lineOf(row.id, row)),
  ];
  return {
    ...stored,
    data: stored.data || lines.length > 0 ? lines : undefined,
  };
}
