import type { TableSpec } from '../../shared/sheets/tableSpec';

const titles = (list: string): string[] => list.split(/,\s+/);

export const WORKER_SHEET = {
  columns: {
    name: {
      kind: 'text',
      isRequired: true,
      headers:
        titles(`name, worker, worker name, name of worker, name of workman,
        workman, full name, employee name, employee, labour name, labourer, laborer,
        नाम, मज़दूर का नाम, मजदूर का नाम`),
    },
    dailyWage: {
      kind: 'decimal',
      headers:
        titles(`daily wage, daily wages, daily rate, day rate, wage per day,
        rate per day, daily rate of wages, wage, wages, rate, दिहाड़ी, मज़दूरी, मजदूरी`),
    },
    pieceRate: {
      kind: 'decimal',
      headers: titles(
        'piece rate, rate per piece, rate per unit, unit rate, पीस रेट',
      ),
    },
    kind: {
      kind: 'text',
      headers: titles(
        'pay type, wage type, pay basis, worker type, basis, kind, type, प्रकार',
      ),
    },
    trade: {
      kind: 'text',
      maxLength: 80,
      headers: titles(
        'trade, designation, occupation, nature of work, job, role, skill, category, काम, पद',
      ),
    },
    contractor: {
      kind: 'text',
      blankWords:
        /^(own( workers)?|company|direct|departmental|self|none|nil|n\/?a|कंपनी)$/i,
      headers: titles(
        'contractor, contractor name, name of contractor, subcontractor, gang, agency, ठेकेदार',
      ),
    },
    paidBy: { kind: 'text', headers: titles('paid by, payer, भुगतानकर्ता') },
    phone: {
      kind: 'text',
      maxLength: 40,
      headers: titles(
        'phone, mobile, phone number, mobile no, contact no, contact, फ़ोन, फोन, मोबाइल',
      ),
    },
    joinedAt: {
      kind: 'day',
      headers: titles(
        'joined, joined on, joined at, date of joining, joining date, doj, start date, जुड़ने की तारीख़',
      ),
    },
    leftAt: {
      kind: 'day',
      headers: titles(
        'left, left on, left at, last day, date of leaving, leaving date, date of exit, आख़िरी दिन',
      ),
    },
  },
} as const satisfies TableSpec;
