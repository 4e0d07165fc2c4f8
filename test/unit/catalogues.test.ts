import { expect, test } from '@jest/globals';
import * as english from '../../core/locales/en';
import * as hindi from '../../core/locales/hi';

const flatten = (section, prefix = '') =>
  Object.entries(section).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );

const ENGLISH = new Map(flatten(english));
const HINDI = new Map(flatten(hindi));
const PLACEHOLDER = /{{.*?}}|\$t\(.*?\)/g;

const keysWhere = isWrong =>
  [...ENGLISH.keys()].filter(key => isWrong(ENGLISH.get(key), HINDI.get(key)));

const placeholders = text =>
  [...new Set(text.match(PLACEHOLDER))].sort().join();

test('Hindi has every string that English has, and no other', () => {
  expect([...HINDI.keys()].sort()).toEqual([...ENGLISH.keys()].sort());
});

test('a string has the same placeholders in both languages', () => {
  expect(keysWhere((en, hi) => placeholders(en) !== placeholders(hi))).toEqual(
    [],
  );
});

test('no Hindi string was left in English', () => {
  expect(
    keysWhere(
      (en, hi) =>
        /[a-z]{3}/.test(
          en.replace(PLACEHOLDER, '').replace(/Plinthbook|Excel/, ''),
        ) && !/\p{Script=Devanagari}/u.test(hi),
    ),
  ).toEqual([]);
});

test.each([
  ['मज़दूर', /कामगार/],
  ['एडवांस', /अग्रिम/],
  ['आइटम', /(^| )मद(ें|ों)?( |,|।|$)/],
  ['एंट्री', /प्रविष्टि/],
  ['रकम', /राशि/],
  ['पेरोल', /वेतन/],
  ['प्रोत्साहन', /इनाम/],
  ['नामंज़ूर', /अस्वी/],
  ['हाज़िर', /पस्थित/],
  ['उलटी एंट्री', /ऑफ़सेट/],
])('Hindi keeps to %s, and never says %s', (_, rival) => {
  expect(keysWhere((_en, hi) => rival.test(hi))).toEqual([]);
});
