import Big from 'big.js';
import { addDays, type Day } from './calendar';
import {
  percentage,
  smaller,
  sum,
  toQuantity,
  type Decimal,
  type Numeric,
} from './decimal';
import { Refusal } from './refusal';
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

/** The lowest that a balance closes on `from` or any later day, worked back from where it stands now. */
function lowestSince(
  from: Day,
  balanceNow: Numeric,
  movements: readonly Movement[],
  changeOf: (movement: Movement) => Big,
): Big {
  const changes = new Map<Day, Big>();
  for (const movement of movements) {
    if (movement.date > from) {
      changes.set(
        movement.date,
        changeOf(movement).plus(changes.get(movement.date) ?? 0),
      );
    }
  }
  let balance = Big(balanceNow);
  let lowest = balance;
  for (const [, change] of [...changes].sort(([a], [b]) => (a < b ? 1 : -1))) {
    balance = balance.minus(change);
    lowest = smaller(lowest, balance);
  }
  return lowest;
}

/** The most that can leave the store on a day. `history` must hold every later movement. */
export const spareInStore = (
  date: Day,
  onHand: Numeric,
  history: readonly Movement[],
): Big => lowestSince(date, onHand, history, storeChange);

const siteChange = (movement: Movement): Big => storeChange(movement).neg();

/**
 * The most that can come back from a place on a day. `history` must hold every issue and return.
 * An earlier return may have named less, so each wider scope is checked too.
 */
export function spareOnSite(
  date: Day,
  { toPartyId, boqItemId }: Destination,
  history: readonly Movement[],
): Big {
  const traffic = history.filter(isBetweenStoreAndSite);
  return [{ toPartyId, boqItemId }, { toPartyId }, { boqItemId }, {}]
    .map(scope => traffic.filter(movement => isWithin(movement, scope)))
    .map(within =>
      lowestSince(date, sum(within.map(siteChange)), within, siteChange),
    )
    .reduce(smaller);
}

export function refuseAbove(
  spare: Numeric,
  { kind, qty }: Movement,
  unit: string,
): void {
  if (Big(qty).gt(spare)) {
    throw new Refusal(
      kind === 'return' ? 'returnAboveIssued' : 'insufficientStock',
      {
        field: 'qty',
        params: { spare: toQuantity(spare), unit },
      },
    );
  }
}

export const onSiteQty = ({ issuedQty, returnedQty }: Quantities): Decimal =>
  toQuantity(Big(issuedQty).minus(returnedQty));

/** What a device can tell from totals alone. The server also checks each date and place. */
export function refuseBeyondTotals(
  material: Quantities & { unit: string },
  entry: StockEntry,
): void {
  const [first = entry] = movementsOf(entry);
  if (first.kind !== 'receive') {
    refuseAbove(
      first.kind === 'return' ? onSiteQty(material) : material.onHand,
      first,
      material.unit,
    );
  }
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
