import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';
import { locks } from '../../src/native/locks';
import { pickerDates, toDay } from '../../src/native/pickerDates';
import { safeFileName } from '../../src/native/safeFileName';

describe('the name of a saved file', () => {
  it.each(['भवन 2.pdf', 'Tower #3, 100%.csv', 'notes'])('keeps %s', name => {
    expect(safeFileName(name)).toBe(name);
  });

  it('stays in its folder', () => {
    expect(safeFileName('../Block A/B: 2.pdf')).toBe('..-Block A-B- 2.pdf');
  });

  it('fits a file system and keeps its extension, however long', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: 'binary', maxLength: 300, size: 'max' }),
        stem => {
          const name = safeFileName(`${stem}.xlsx`);
          expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
          expect(name).toMatch(/^[^/\p{Cs}]*\.xlsx$/u);
        },
      ),
    );
  });
});

describe('locks', () => {
  it('run work under one name in turn, also after a failure', async () => {
    const steps: string[] = [];
    const first = locks.hold('refresh', async () => {
      await new Promise(resolve => setImmediate(resolve));
      steps.push('first');
      throw new Error('offline');
    });
    const second = locks.hold('refresh', async () => steps.push('second'));
    const other = locks.hold('outbox', async () => steps.push('other'));

    await expect(first).rejects.toThrow('offline');
    await Promise.all([second, other]);
    expect(steps).toEqual(['other', 'first', 'second']);
  });
});

describe('the date picker', () => {
  it.each([
    ['2026-02-28', '2026-03-01'],
    ['2026-03-08', '2026-03-08'],
    ['2026-04-01', '2026-03-31'],
  ])('limited to March and asked for %s opens on %s', (wanted, shown) => {
    expect(toDay(pickerDates(wanted, '2026-03-01', '2026-03-31').value)).toBe(
      shown,
    );
  });

  it('gets no limits when they leave no day', () => {
    expect(
      Object.keys(pickerDates('2026-03-08', '2026-04-01', '2026-03-08')),
    ).toEqual(['value']);
  });
});
