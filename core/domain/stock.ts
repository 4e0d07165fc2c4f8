import Big from 'big.js';
import { addDays, type Day } from './calendar';
import { percentage, toQuantity, type Decimal, type Numeric } from './decimal';
import type { Role } from './roles';

export const STORE_ROLES: readonly Role[] = [
  'admin',
  'engineer',
  'storekeeper',
];

export const MOVEMENT_KINDS = [
  'receive',
  'issue',
  'return',
  'wastage',
] as const;
export const QUALITY_GRADES = ['A', 'B', 'reject'] as const;
/** `siteWastage` marks both halves of a linked return and wastage. */
export const MOVEMENT_PURPOSES = ['opening', 'count', 'siteWastage'] as const;

export type MovementKind = (typeof MOVEMENT_KINDS)[number];
export type QualityGrade = (typeof QUALITY_GRADES)[number];

/** Where an issue went, or where a return came from. */
export interface Destination {
  toPartyId?: string | null;
  boqItemId?: string | null;
}

export interface Movement extends Destination {
  kind: MovementKind;
  qty: Decimal;
  date: Day;
  purpose?: (typeof MOVEMENT_PURPOSES)[number] | null;
  qualityGrade?: QualityGrade | null;
  rate?: Decimal | null;
}

/** What a person enters, which can stand for two movements. */
export interface StockEntry extends Movement {
  rejectedQty?: Decimal | null;
  isAlreadyIssued?: boolean | null;
}

export interface Quantities {
  onHand: Decimal;
  issuedQty: Decimal;
  returnedQty: Decimal;
  /** Without the shortages that counts found. */
  wastedQty: Decimal;
}

const COVER_WINDOW_DAYS = 14;

export function movementsOf<Entry extends StockEntry>(entry: Entry): Entry[] {
  if (
    entry.kind === 'receive' &&
    entry.rejectedQty &&
    Big(entry.rejectedQty).gt(0)
  ) {
    return [
      entry,
      { ...entry, qty: entry.rejectedQty, qualityGrade: 'reject' },
    ];
  }
  if (entry.kind === 'wastage' && entry.isAlreadyIssued) {
    const wastage = { ...entry, purpose: 'siteWastage' };
    return [{ ...wastage, kind: 'return' }, wastage];
  }
  return [entry];
}

/** 1 into the store, -1 out of it, and 0 for a rejected delivery. */
export function directionOf({
  kind,
  qualityGrade,
}: Pick<Movement, 'kind' | 'qualityGrade'>): -1 | 0 | 1 {
  if (kind === 'receive') {
    return qualityGrade === 'reject' ? 0 : 1;
  }
  return kind === 'return' ? 1 : -1;
}

export const storeChange = (
  movement: Pick<Movement, 'kind' | 'qualityGrade' | 'qty'>,
): Big => Big(movement.qty).times(directionOf(movement));

export const isBetweenStoreAndSite = ({
  kind,
}: Pick<Movement, 'kind'>): boolean => kind === 'issue' || kind === 'return';

/** A field that the scope leaves empty matches anything. */
export const isWithin = (place: Destination, scope: Destination): boolean =>
  (!scope.toPartyId || place.toPartyId === scope.toPartyId) &&
  (!scope.boqItemId || place.boqItemId === scope.boqItemId);

export function quantitiesAfter(
  before: Quantities,
  movement: Movement,
): Quantities {
  const { kind, qty, purpose } = movement;
  const addIf = (isAdded: boolean, total: Decimal): Decimal =>
    isAdded ? toQuantity(Big(total).plus(qty)) : total;
  return {
    onHand: toQuantity(storeChange(movement).plus(before.onHand)),
    issuedQty: addIf(kind === 'issue', before.issuedQty),
    returnedQty: addIf(kind === 'return', before.returnedQty),
    wastedQty: addIf(
      kind === 'wastage' && purpose !== 'count',
      before.wastedQty,
    ),
  };
}

export const isLowStock = ({
  onHand,
  reorderLevel,
}: {
  onHand: Decimal;
  reorderLevel: Decimal;
}): boolean => Big(onHand).lte(reorderLevel);

export const wastagePct = ({
  wastedQty,
  issuedQty,
}: Pick<Quantities, 'wastedQty' | 'issuedQty'>): Decimal | null =>
  percentage(wastedQty, issuedQty);

/** The first of the days whose use sets the days of cover. */
export const coverWindowStart = (today: Day): Day =>
  addDays(today, 1 - COVER_WINDOW_DAYS);

/** Whole days that the stock lasts at the recent rate of use, or null with no recent use. */
export const daysOfCover = (
  onHand: Decimal,
  recentUse: Numeric,
): number | null =>
  Big(recentUse).gt(0)
    ? Big(onHand)
        .times(COVER_WINDOW_DAYS)
        .div(recentUse)
        .round(0, Big.roundDown)
        .toNumber()
    : null;

/** Fills in what a return leaves unsaid, wherever every issue that it could undo agrees. */
export function sourceOf(
  named: Destination,
  history: readonly Movement[],
): Destination {
  const issues = history.filter(
    past => past.kind === 'issue' && isWithin(past, named),
  );
  const agreed = (field: keyof Destination): string | null | undefined =>
    named[field] ??
    (issues.every(issue => issue[field] === issues[0]?.[field])
      ? issues[0]?.[field]
      : null);
  return { toPartyId: agreed('toPartyId'), boqItemId: agreed('boqItemId') };
}
