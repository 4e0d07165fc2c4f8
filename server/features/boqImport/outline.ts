import type { BoqRow } from './boqTable';
import { wordingOf } from './rowKind';

/** Where an item stands in its bill. */
export interface Outline {
  /** The heading in capitals, and the lesser heading under it. */
  chapter: string;
  topic: string;
  /** A numbered line with no figures, such as "6 GI pipes, fixed with clamps", over its sub-items. */
  parent: BoqRow | null;
  /** Unnumbered lines that lead into the items under them. */
  leads: BoqRow[];
}

export const NO_OUTLINE: Outline = {
  chapter: '',
  topic: '',
  parent: null,
  leads: [],
};

const MOST_LEADS = 8;
const LETTERED = /^\(?([a-z]|[ivx]{1,5})[.)]{0,2}$/i;
const NOTE = /^(notes?|n\.?b|nota)\b/i;
const LEADS_ON = /(:-?|\b(as described|following|in|of|with))$/i;

const isInCapitals = (text: string): boolean =>
  text.length <= 160 && /\p{Lu}{3}/u.test(text) && !/\p{Ll}{3}/u.test(text);

const isTitle = (text: string): boolean =>
  text.length <= 30 || (text.length <= 70 && !LEADS_ON.test(text));

function isSubItem(
  { texts: { code } }: BoqRow,
  parent: BoqRow | null,
): boolean {
  const stem = parent?.texts.code.replace(/\.0*$/, '');
  return (
    code === '' ||
    LETTERED.test(code) ||
    (stem !== undefined &&
      code.startsWith(stem) &&
      /^\D/.test(code.slice(stem.length)))
  );
}

export const withoutContext = (outline: Outline): Outline => ({
  ...outline,
  parent: null,
  leads: [],
});

export const sectionOf = ({ chapter, topic }: Outline): string =>
  [chapter, topic]
    .filter(Boolean)
    .map(heading => heading.replace(/\s+/g, ' ').replace(/ ?:-?$/, ''))
    .join(' › ');

/** Follows the lines of text above an item. Gives its outline, and which of them were headings. */
export function followOutline(
  before: Outline,
  textRows: readonly BoqRow[],
  item: BoqRow,
): { outline: Outline; headings: BoqRow[] } {
  let { chapter, topic, parent } = before;
  const lines = textRows.filter(row => !NOTE.test(wordingOf(row).text));
  let leads = lines.length ? [] : before.leads;
  let hasSubheading = false;
  const headings: BoqRow[] = [];

  for (const row of lines) {
    const { code, text } = wordingOf(row);
    const isNumbered = code !== '' && !LETTERED.test(code);
    const isAboveSubItem: boolean = isNumbered
      ? LETTERED.test(item.texts.code)
      : (parent !== null || hasSubheading) && isSubItem(item, parent);
    if (isInCapitals(text) || (isTitle(text) && !isAboveSubItem)) {
      hasSubheading = !isInCapitals(text);
      [chapter, topic] = hasSubheading ? [chapter, text] : [text, ''];
      [parent, leads] = [null, []];
      headings.push(row);
    } else if (isNumbered) {
      [parent, leads] = [row, []];
    } else if (leads.length < MOST_LEADS) {
      leads.push(row);
    }
  }
  const outline = { chapter, topic, parent, leads };
  return {
    outline: isSubItem(item, parent) ? outline : withoutContext(outline),
    headings,
  };
}

/** The lines that an item's own words leave unsaid. */
export const contextOf = ({ parent, leads }: Outline): BoqRow[] =>
  parent ? [parent, ...leads] : leads;

/** "a)" under item 6 is "6 a)". */
export const fullCode = (code: string, { parent }: Outline): string =>
  parent && LETTERED.test(code) ? `${parent.texts.code} ${code}` : code;
