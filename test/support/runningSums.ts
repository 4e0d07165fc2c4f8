import { runSql } from './database';
import { runJob } from './jobs';

const SUMS = {
  progress_sums: {
    keys: 'project_id, date, party_id',
    figures: { value: 'coalesce(qty * rate, 0)' },
    records:
      'progress_entries join (select id as boq_item_id, rate from boq_items) as item using (boq_item_id)',
  },
  attendance_sums: {
    keys: 'project_id, date, contractor_id, status',
    figures: { marks: '1' },
    records:
      'attendance join (select id as worker_id, contractor_id from workers) as worker using (worker_id)',
  },
  stock_sums: {
    keys: 'project_id, vendor_id, material_id, kind, purpose, quality_grade, to_party_id, boq_item_id',
    figures: { qty: 'qty', value: 'value', cost_adjustment: 'cost_adjustment' },
    records:
      '(select * from stock_transactions where cancelled_at is null) as standing',
  },
};

export const foldSums = () =>
  Promise.all(Object.keys(SUMS).map(table => runJob(`fold_${table}`)));

/** The groups in which a company's running sums, less its records, leave anything over. */
export const driftedSums = (companyId, databaseUrl = undefined) =>
  runSql(
    Object.entries(SUMS)
      .map(([table, { keys, figures, records }]) => {
        const names = Object.keys(figures);
        return `select '${table}' as sums, (${keys})::text as key from (
          select ${keys}, ${names} from ${table} where company_id = $1 union all
          select ${keys}, ${names.map(name => `-${figures[name]}`)} from ${records} where company_id = $1
        ) as signed group by ${keys} having ${names.map(name => `sum(${name}) <> 0`).join(' or ')}`;
      })
      .join(' union all '),
    [companyId],
    databaseUrl,
  );
