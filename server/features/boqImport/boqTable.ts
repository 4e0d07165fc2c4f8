import { HEADER_WORDS, UNITS } from '../../shared/sheets/headerWords';
import type { TableRow, TableSpec } from '../../shared/sheets/tableSpec';

export const LONGEST = {
  code: 100,
  description: 4000,
  unit: 100,
  section: 500,
};

export const RATE_ONLY = /^(q?r[./]? ?o\.?|(quote )?rate[ -]only)$/i;

const NO_FIGURE = new RegExp(
  `${RATE_ONLY.source}|^(incl(\\.|uded)?( above)?|excl(\\.|uded)?|nil|n[./]?a\\.?|by (others|client|owner))$`,
  'i',
);

const figure = { kind: 'decimal', blankWords: NO_FIGURE } as const;

const parts = [
  'supply',
  'material',
  'materials',
  'installation',
  'install',
  'erection',
  'fixing',
  'labour',
  'labor',
  'plant',
  'equipment',
];

export const BOQ_TABLE = {
  columns: {
    code: { kind: 'text', headers: HEADER_WORDS.code, maxLength: Infinity },
    description: {
      kind: 'text',
      headers: HEADER_WORDS.description,
      isRequired: true,
      hasLines: true,
      maxLength: Infinity,
    },
    unit: {
      kind: 'text',
      headers: HEADER_WORDS.unit,
      maxLength: LONGEST.unit,
      typicalValues: UNITS,
      blankWords: RATE_ONLY,
    },
    quantity: { ...figure, headers: [...HEADER_WORDS.quantity, 'planned qty'] },
    rate: { ...figure, headers: HEADER_WORDS.rate, parts },
    amount: { ...figure, headers: HEADER_WORDS.amount, parts, isSigned: true },
    section: {
      kind: 'text',
      headers: [
        'section',
        'category',
        'trade',
        'sub head',
        'chapter',
        'capítulo',
        'खंड',
      ],
      maxLength: Infinity,
    },
  },
  product: ['quantity', 'rate', 'amount'],
} as const satisfies TableSpec;

export type BoqRow = TableRow<typeof BOQ_TABLE.columns>;
