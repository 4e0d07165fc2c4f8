import fc from 'fast-check';
import { sum } from '../../core/domain/decimal';
import { Refusal } from '../../core/domain/refusal';
import { movementsOf } from '../../core/domain/stock';
import {
  enter,
  foresee,
  outOfStore,
  rewrite,
} from '../../core/domain/stockBook';
import { traceMaterial } from '../../core/domain/stockTrace';

const DAYS = [1, 2, 3, 4, 5].map(day => `2026-03-0${day}`);
const SIGNS = { receive: 1, return: 1, issue: -1, wastage: -1 };

const entries = fc.array(
  fc.record({
    kind: fc.constantFrom('receive', 'issue', 'return', 'wastage'),
    qty: fc.integer({ min: 1, max: 12 }).map(String),
    rate: fc
      .integer({ min: 0, max: 99_999 })
      .map(mills => String(mills / 1000)),
    date: fc.constantFrom(...DAYS),
    toPartyId: fc.constantFrom('A', 'B'),
    isAlreadyIssued: fc.boolean(),
  }),
  { minLength: 10, maxLength: 40 },
);

const newBook = () => ({
  currency: 'INR',
  history: [],
  material: {
    unit: 'bags',
    onHand: '0',
    issuedQty: '0',
    returnedQty: '0',
    wastedQty: '0',
    stockValue: '0',
    averageRate: '0',
    lastMovedOn: null,
  },
});

const netOf = movements =>
  movements.reduce((net, { kind, qty }) => net + SIGNS[kind] * qty, 0);
const totalOf = parts => sum(parts.map(part => part.qty)).toNumber();
const trafficOf = (party, movements) =>
  movements.filter(
    ({ kind, toPartyId }) =>
      toPartyId === party && ['issue', 'return'].includes(kind),
  );

/** The rule, added up afresh for every day. */
const isPossible = movements =>
  DAYS.map(day => movements.filter(({ date }) => date <= day)).every(
    soFar =>
      netOf(soFar) >= 0 &&
      ['A', 'B'].every(party => netOf(trafficOf(party, soFar)) <= 0),
  );

function isAccepted(work) {
  try {
    work();
    return true;
  } catch (error) {
    expect(error).toBeInstanceOf(Refusal);
    return false;
  }
}

function bookOf(given) {
  const book = newBook();
  for (const movements of given.map(movementsOf)) {
    const shouldPass = isPossible([...book.history, ...movements]);
    expect(
      isAccepted(() => movements.forEach(movement => enter(book, movement))),
    ).toBe(shouldPass);
  }
  return book;
}

function expectSound({ material, history }) {
  expect(Number(material.onHand)).toBe(netOf(history));
  expect(outOfStore(history).cost.plus(material.stockValue).eq(0)).toBe(true);
  expect(Number(material.stockValue)).toBeGreaterThanOrEqual(0);
  expect(material.onHand !== '0' || Number(material.stockValue) === 0).toBe(
    true,
  );
}

test('exactly the movements that keep every day at or above zero are accepted, and value is conserved', () =>
  fc.assert(fc.property(entries, given => expectSound(bookOf(given)))));

test('writing a book again changes no cost', () =>
  fc.assert(
    fc.property(entries, given => {
      const book = bookOf(given);
      const again = newBook();
      rewrite(again, book.history);
      expect(again).toEqual(book);
    }),
  ));

test('a correction passes exactly when its outcome is possible, and leaves a sound book', () =>
  fc.assert(
    fc.property(entries, fc.nat(), fc.nat(12), (given, pick, qty) => {
      const { history } = bookOf(given);
      const corrected = history
        .map((movement, at) =>
          at === pick % history.length && !movement.purpose
            ? { ...movement, qty: String(qty) }
            : movement,
        )
        .filter(movement => movement.qty !== '0');
      const book = newBook();
      expect(isAccepted(() => rewrite(book, corrected))).toBe(
        isPossible(corrected),
      );
      if (isPossible(corrected)) {
        expectSound(book);
      }
    }),
    { numRuns: 200 },
  ));

test('the trace accounts for every unit of every delivery', () =>
  fc.assert(
    fc.property(entries, given => {
      const { history, material } = bookOf(given);
      const { draws, inStore } = traceMaterial(history);
      expect(totalOf(inStore)).toBe(Number(material.onHand));
      expect(totalOf(draws.filter(({ by }) => by.kind === 'wastage'))).toBe(
        Number(material.wastedQty),
      );
      expect(
        totalOf(
          draws.filter(({ by }) => by.kind === 'issue' && by.toPartyId === 'A'),
        ) + netOf(trafficOf('A', history)),
      ).toBe(0);
      expect(draws.filter(({ receipt, by }) => receipt.date > by.date)).toEqual(
        [],
      );
    }),
    { numRuns: 200 },
  ));

test('a device foresees the quantities that the server will reach', () =>
  fc.assert(
    fc.property(entries, given => {
      const { history, material } = bookOf(given);
      const { stockValue, averageRate, ...quantities } = material;
      const queue = history.filter(
        ({ kind, purpose }) => !purpose || kind === 'wastage',
      );
      expect(foresee(newBook().material, queue, 'INR')).toMatchObject(
        quantities,
      );
    }),
  ));
