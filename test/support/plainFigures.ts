import { runSql } from './database';

// From the source records, with none of the app's code, no stored total and no ledger entry.
// It takes the company to have one project, one order an item, and the usual overtime settings.
const FIGURES = `
  with item as (
    select i.id, planned_qty, rate, coalesce(sum(p.qty), 0) as qty,
      coalesce(sum(p.qty) filter (where p.date > $2::date - 14), 0) as recent
    from boq_items i left join progress_entries p on p.company_id = $1 and p.boq_item_id = i.id
    where i.company_id = $1 group by i.company_id, i.id
  ), work as (
    select sum(planned_qty * rate) as planned, sum(qty * rate) as installed,
      sum(least(qty, planned_qty) * rate) as done, sum(recent * rate) as recent from item
  ), bill as (select * from bills where company_id = $1 and state = 'posted'
  ), moved as (
    select * from stock_transactions
    where company_id = $1 and cancelled_at is null and quality_grade is distinct from 'reject'
  ), line as (
    select o.party_id, l.qty * l.rate as ordered,
      l.rate * least(l.qty, (select coalesce(sum(qty), 0) from progress_entries p
        where p.company_id = $1 and p.boq_item_id = l.boq_item_id and p.party_id = o.party_id)) as measured,
      (select coalesce(sum(work), 0) from bill where work_order_id = o.id and basis = 'measured') as billed
    from work_orders o join work_order_lines l on l.company_id = $1 and l.work_order_id = o.id
    where o.company_id = $1 and o.state = 'approved' and not o.is_closed
  ), party as (
    select
      (select coalesce(sum(ordered - billed), 0) from line where party_id = p.id) as orders,
      (select coalesce(sum(measured - billed), 0) from line where party_id = p.id) as measured,
      (select coalesce(sum(qty * rate), 0) from moved where vendor_id = p.id)
        - (select coalesce(sum(work) filter (where basis = 'receipts' or is_on_account), 0)
            - coalesce(sum(on_account_deducted), 0) from bill where party_id = p.id) as receipts
    from parties p where company_id = $1
  ), terms as (select *, daterange(starts_on, ends_before) as days from pay_terms where company_id = $1
  ), sums as (
    select
      (select coalesce(sum(amount), 0) from bill)
        + (select coalesce(sum(amount), 0) from change_orders where company_id = $1 and state = 'posted')
        - (select coalesce(sum(amount - offset_amount), 0) from debit_notes where company_id = $1 and state = 'posted')
        - (select coalesce(sum(penalty - offset_amount), 0) from field_notes where company_id = $1 and ledger_entry_id is not null)
        + (select sum(greatest(receipts, 0)) from party) as bought,
      (select coalesce(sum(l.net + l.advance_recovery), 0) from payroll_lines l join payroll_runs r on r.id = l.run_id
        where l.company_id = $1 and r.state <> 'draft' and not l.is_offset) as payroll,
      (select coalesce(sum(t.rate * (case status when 'present' then 1 when 'half' then 0.5 else 0 end + ot_hours * 1.5 / 8)), 0)
          from attendance a join terms t using (company_id, worker_id) where a.date <@ days and kind = 'muster')
        + (select coalesce(sum(t.rate * qty), 0) from piece_work w join terms t using (company_id, worker_id) where w.date <@ days)
        + (select coalesce(sum(amount), 0) from incentives where company_id = $1 and not is_cancelled) as earned,
      (select coalesce(sum(fee), 0) from payouts where company_id = $1 and state = 'paid') as fees,
      (select coalesce(sum(amount), 0) from payouts where company_id = $1 and state = 'paid' and returned_at is null)
        + (select coalesce(sum(amount), 0) from advances where company_id = $1 and not is_offset) as given,
      (select coalesce(sum((value + cost_adjustment) * case when kind in ('receive', 'return') then 1 else -1 end), 0) from moved) as stock,
      (select sum(greatest(orders + least(receipts, 0), 0)) from party) as orders,
      (select sum(greatest(measured + least(receipts, 0), 0)) from party) as measured
  )
  select round(100 * installed / planned, 2)::float as "percentComplete", round(recent / 14, 2)::float as "productionRate",
    spent::float, (given + fees)::float as paid, (spent + orders)::float as committed, cost::float as "costOfWorkDone",
    greatest(spent + orders, case when done >= planned / 10 and cost > 0 then round(cost * planned / done, 2) else budget end)::float as "projectedCost"
  from work, sums, projects, lateral (select bought + payroll + fees as spent, bought + earned + fees + measured - stock as cost) as totals
  where projects.company_id = $1`;

export const plainFigures = async (companyId, today) =>
  (await runSql(FIGURES, [companyId, today]))[0];
