import type { SheetLayout, SheetOptions } from '../../../core/contracts/sheets';
import type { WorkerFacts } from '../../../core/contracts/workers';
import type { Day } from '../../../core/domain/calendar';
import { Refusal } from '../../../core/domain/refusal';
import { orRefusal } from '../../shared/http/queuedRoute';
import { readRecords } from '../../shared/sheets/readRecords';
import { findingAt, type Finding } from '../../shared/sheets/tableSpec';
import { checkNewWorker, payFieldsOf } from './checks';
import { WORKER_SHEET } from './sheetColumns';

type Cells = Record<keyof typeof WORKER_SHEET.columns, string | null> & {
  name: string;
};

interface SiteDays {
  /** For a row with no joining date. */
  startDate: Day;
  today: Day;
}

const KIND_WORDS = {
  piece: /piece|unit|पीस/i,
  muster: /muster|daily|day|time.?rate|nmr|मस्टर|दिहा/i,
};
const PAYER_WORDS = {
  contractor: /contractor|ठेकेदार/i,
  company: /^(company|own|us|direct|कंपनी)$/i,
};
const OTHER_PERIOD =
  /month|week|hour|\b(hr|ot)\b|overtime|year|annual|total|मासिक|माह/i;

function meaningOf<Value extends string>(
  word: string | null,
  meanings: Record<Value, RegExp>,
): Value | undefined {
  const values = Object.keys(meanings) as Value[];
  const meaning = values.find(value => word && meanings[value].test(word));
  if (word && !meaning) {
    throw new Refusal('wordNotKnown', {
      params: { word, choices: values.join(', ') },
    });
  }
  return meaning;
}

function toWorker(
  cells: Cells,
  { columns }: SheetLayout,
  { startDate, today }: SiteDays,
): WorkerFacts {
  // Sheets put 0 in the rate that doesn't apply.
  const [wage, pieceRate] = [cells.dailyWage, cells.pieceRate].map(rate =>
    rate === '0' ? null : rate,
  );
  const kind = meaningOf(cells.kind, KIND_WORDS);
  if (wage && pieceRate && !kind) {
    throw new Refusal('twoRatesGiven');
  }
  const stint = { joinedAt: cells.joinedAt ?? startDate, leftAt: cells.leftAt };
  const terms = checkNewWorker(
    {
      ...stint,
      kind: kind ?? (pieceRate ? 'piece' : 'muster'),
      paidBy: meaningOf(cells.paidBy, PAYER_WORDS),
      dailyWage: wage,
      // A lone column of rates serves both kinds of worker.
      pieceRate: columns.pieceRate ? pieceRate : wage,
    },
    { today, isInGang: !!cells.contractor },
  );
  const { name, phone, trade, contractor } = cells;
  return {
    name,
    phone,
    trade,
    contractorName: contractor,
    ...stint,
    ...payFieldsOf(terms),
  };
}

export async function readWorkerSheet(
  bytes: Uint8Array,
  days: SiteDays,
  options?: SheetOptions,
): Promise<{
  layout: SheetLayout;
  findings: Finding[];
  rows: { row: number; excerpt: string; worker: WorkerFacts }[];
}> {
  const { layout, records, findings } = await readRecords(
    bytes,
    WORKER_SHEET,
    options,
  );
  const title =
    layout.headings.find(({ letter }) => letter === layout.columns.dailyWage)
      ?.title ?? '';
  if (OTHER_PERIOD.test(title)) {
    findings.push(
      findingAt({ row: layout.headerRow, excerpt: title }, 'skipped', {
        code: 'wageNotDaily',
        params: { title },
      }),
    );
    return { layout, findings, rows: [] };
  }
  const rows = records.flatMap(({ values, ...place }) => {
    const worker = orRefusal(() => toWorker(values, layout, days));
    if (worker instanceof Refusal) {
      findings.push(
        findingAt(place, 'skipped', {
          code: worker.code,
          params: worker.options.params,
        }),
      );
      return [];
    }
    return { ...place, worker };
  });
  return { layout, findings, rows };
}
