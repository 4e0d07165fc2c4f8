import { describe, expect, it } from '@jest/globals';
import * as z from 'zod';
import { aboveZero } from '../../core/contracts/fields';
import { createTranslator } from '../../core/locales/translator';
import { checkValues, hasChanged } from '../../src/shared/ui/forms/formValues';
import {
  textToShow,
  toTypedDecimal,
} from '../../src/shared/ui/inputs/typedDecimal';

const { t } = createTranslator();
const schema = z.object({
  lines: z.array(z.object({ qty: aboveZero.nullable() })),
});

const checkTyped = (text, shownFields = ['lines.0.qty']) =>
  checkValues(
    { lines: [{ qty: toTypedDecimal(text, ',') }] },
    { schema, shownFields },
    t,
  );

describe('a number typed where the decimal mark is a comma', () => {
  it('goes out in wire form', () => {
    expect(checkTyped('1.234,50').value).toEqual({
      lines: [{ qty: '1234.5' }],
    });
  });

  it('is refused when it only looks like a wire number', () => {
    expect(checkTyped('1.5')).toEqual({
      errors: { 'lines.0.qty': t('problems.notANumber') },
    });
  });

  it('no longer blocks the form once its field is hidden', () => {
    expect(checkTyped('12 bags', []).value).toEqual({ lines: [{ qty: null }] });
  });

  it('stays as typed until the value changes from outside', () => {
    expect(textToShow('2.5', '2,50', ',')).toBe('2,50');
    expect(textToShow('7.25', '2,50', ',')).toBe('7,25');
    expect(textToShow(null, '12 bags', ',')).toBe('');
  });
});

it('counts a form as changed only while it differs from its start', () => {
  expect(hasChanged({ name: '', qty: null }, {})).toBe(false);
  expect(hasChanged({ name: '' }, { name: 'Cement' })).toBe(true);
  expect(hasChanged({ qty: toTypedDecimal('x', '.') }, {})).toBe(true);
});
