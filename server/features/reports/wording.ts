import type { Cell, Fact, ValueKind } from '../../../core/contracts/table';
import {
  COLUMNS,
  hasValue,
  type ColumnKey,
  type ReportRow,
  type ValueKey,
} from '../../../core/domain/reportColumns';
import {
  steeringColumns,
  testLabelOf,
  type Filter,
  type Layout,
} from '../../../core/domain/reportLayout';
import type { CompanyContext } from '../../shared/context';
import { owned } from '../../shared/database/records';
import { parties } from '../parties';
import type { WordedRow } from './arrange';

interface Wording {
  ofRow(row: ReportRow): WordedRow;
  ofFilter(filter: Filter): Fact;
}

export function shownKindOf(key: ColumnKey): ValueKind {
  const { kind } = COLUMNS[key];
  if (kind === 'party' || kind === 'choice' || kind === 'photos') {
    return 'text';
  }
  return kind === 'marks' ? 'mark' : kind;
}

/** Puts names in place of ids, and the reader's words in place of keys. */
export async function readWording(
  context: CompanyContext,
  layout: Layout,
): Promise<Wording> {
  const { t, tx } = context;
  const coded = [...new Set([...layout.columns, ...steeringColumns(layout)])]
    .filter(hasValue)
    .filter(key => ['party', 'choice'].includes(COLUMNS[key].kind));
  const named = coded.some(key => COLUMNS[key].kind === 'party')
    ? await tx
        .select({ id: parties.id, name: parties.name })
        .from(parties)
        .where(owned(context, parties))
    : [];
  const names = new Map(named.map(({ id, name }) => [id, name]));
  const words = new Map(
    coded.map(key => {
      const choices = Object.entries(COLUMNS[key].choices ?? {});
      const labels = new Map<string, string>(
        choices.map(([value, label]) => [value, t(label)]),
      );
      return [key, labels.size > 0 ? labels : names];
    }),
  );
  const inWords = (key: ValueKey, value: Cell | undefined): Cell =>
    (value && words.has(key) ? words.get(key)?.get(value) : value) ?? null;

  return {
    ofRow(row) {
      const group = (layout.groupBy && row[layout.groupBy]) ?? '';
      const worded = { group, ...row };
      for (const key of coded) {
        worded[key] = inWords(key, row[key]);
      }
      return worded;
    },
    ofFilter: ({ column, test, value }) => ({
      label: `${t(`reports.columns.${column}`)} ${t(testLabelOf(column, test))}`,
      value: inWords(column, value),
      kind: shownKindOf(column),
    }),
  };
}
