import type { ReportRequest } from '../../../core/contracts/reports';
import type {
  Fact,
  TableChart,
  TableColumn,
  TableLine,
} from '../../../core/contracts/table';
import { notAllowed, notFound, Refusal } from '../../../core/domain/refusal';
import {
  layoutFor,
  maySee,
  meetsAll,
  type Layout,
} from '../../../core/domain/reportLayout';
import { REPORT_SOURCES } from '../../../core/domain/reportSources';
import { showValue } from '../../../core/domain/table';
import type { CompanyContext } from '../../shared/context';
import { findOwned } from '../../shared/database/records';
import { inCompany } from '../../shared/database/tenancy';
import { formatsFor } from '../../shared/files';
import { parties } from '../parties';
import { findProject } from '../projects';
import { findTemplate } from '../reportTemplates';
import { arrange, inOrder, type Batches, type WordedRow } from './arrange';
import { gather } from './gather';
import { SOURCES } from './sources';
import type { ReaderContext, Scope } from './sources/source';
import { readWording, shownKindOf } from './wording';

export interface Report {
  title: string;
  project: Scope['project'];
  facts: Fact[];
  note?: string;
  chart?: TableChart;
  columns: TableColumn[];
  /** Can be read once. */
  batches: AsyncIterable<TableLine[]>;
  /** Rows that the batches leave out, or hold only as part of a sum. */
  rowsSaved: number;
}

const MOST_SORTED_ROWS = 100_000;

async function partyAskedFor(
  context: ReaderContext,
  { source }: Layout,
  askedId: string | null | undefined,
): Promise<{ id: string; name: string } | undefined> {
  const isContractor = context.role === 'contractor';
  const partyId = askedId ?? (isContractor ? context.partyId : null);
  if (isContractor && (!partyId || partyId !== context.partyId)) {
    throw notFound();
  }
  if (partyId && !REPORT_SOURCES[source].isByParty) {
    throw new Refusal('reportHasNoParty', { field: 'partyId' });
  }
  return partyId ? findOwned(context, parties, partyId) : undefined;
}

interface Manner extends Pick<Scope, 'rowsShown'> {
  /** Reads each batch in a transaction of its own, so a slow download holds no connection. */
  isStreamed?: boolean;
}

export async function openReport(
  context: ReaderContext,
  { template, projectId, from, to, partyId }: ReportRequest,
  { isStreamed, rowsShown }: Manner = {},
): Promise<Report> {
  const { t, role, services, companyId, currency } = context;
  const found = await findTemplate(context, template);
  if (!maySee(role, found)) {
    throw notAllowed();
  }
  const layout = layoutFor(role, found);
  const { source, filters, groupBy, sortBy } = layout;
  const project = await findProject(context, projectId);
  const party = await partyAskedFor(context, layout, partyId);
  const formats = formatsFor(context, project.timeZone);
  const isReordered =
    sortBy || (groupBy && groupBy !== REPORT_SOURCES[source].groupBy);
  // Rows that come in groups can't be added up across them.
  const isEveryRowNeeded =
    isReordered ||
    filters.length > 0 ||
    (REPORT_SOURCES[source].groupBy && layout.totals.length > 0);
  const {
    readMore,
    rowsSaved = 0,
    days = [],
    facts = [],
    note,
    chart,
  } = await SOURCES[source](context, {
    project,
    from,
    to,
    partyId: party?.id,
    rowsShown: isEveryRowNeeded ? undefined : rowsShown,
  });
  const wording = await readWording(context, layout);

  async function* readRows(
    within?: CompanyContext,
  ): AsyncGenerator<WordedRow[]> {
    for (;;) {
      const rows = await (within
        ? readMore(within)
        : inCompany(services, companyId, readMore));
      if (!rows) {
        return;
      }
      yield rows.filter(row => meetsAll(row, filters)).map(wording.ofRow);
    }
  }

  let rows: Batches<WordedRow> = readRows(isStreamed ? undefined : context);
  if (isReordered) {
    const all = await gather(readRows(context), {
      most: MOST_SORTED_ROWS,
      code: 'tooManyToSort',
    });
    rows = [inOrder(all, layout)];
  }

  const shown = layout.columns
    .filter(key => key !== 'photos')
    .flatMap(key =>
      (key === 'marks' ? days : [t(`reports.columns.${key}`)]).map(label => ({
        key,
        label,
        kind: shownKindOf(key),
      })),
    );
  // The source's facts and chart tell of all its rows, so they don't go with a filtered few.
  const isWhole = filters.length === 0;
  const hasChart =
    isWhole && chart?.series.some(({ values }) => values.some(Number));
  return {
    title: found.name,
    project,
    facts: [
      ...(party
        ? [{ label: t('reports.columns.party'), value: party.name }]
        : []),
      ...(isWhole ? facts : filters.map(wording.ofFilter)),
    ],
    note,
    chart: hasChart ? chart : undefined,
    columns: shown,
    rowsSaved,
    batches: arrange(rows, {
      ...layout,
      currency,
      cellKeys: shown.map(({ key }) => key),
      headingOf: value =>
        (groupBy && showValue(formats, value, shownKindOf(groupBy))) ||
        t('reports.notGiven'),
      totalOf: group =>
        group ? t('reports.totalOf', { group }) : t('common.total'),
    }),
  };
}
