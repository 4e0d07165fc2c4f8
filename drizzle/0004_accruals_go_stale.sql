-- Every write that can change measured unbilled work, or wages not yet run, names its BOQ items or workers in
-- stale_accruals. The next reader of the cost figures works out only those again.
CREATE FUNCTION mark_workers_stale() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO stale_accruals (company_id, subject_ids)
  SELECT company_id, array_agg(DISTINCT worker_id) FROM changed GROUP BY company_id;
  RETURN NULL;
END;
$$;
--> statement-breakpoint
CREATE FUNCTION mark_items_stale() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO stale_accruals (company_id, subject_ids)
  SELECT company_id, array_agg(DISTINCT boq_item_id) FROM changed GROUP BY company_id;
  RETURN NULL;
END;
$$;
--> statement-breakpoint
-- A trigger that sees its statement's rows can serve one kind of statement only.
DO $$
DECLARE
  definition text;
BEGIN
  FOR definition IN
    SELECT format(
      'CREATE TRIGGER stale_after_%1$s AFTER %1$s ON %2$I REFERENCING %3$s TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION %4$I()',
      event, source, version, marker)
    FROM (VALUES ('insert', 'NEW'), ('update', 'NEW'), ('delete', 'OLD')) AS events (event, version),
      (VALUES
        ('attendance', 'mark_workers_stale'),
        ('piece_work', 'mark_workers_stale'),
        ('incentive_shares', 'mark_workers_stale'),
        ('arrears', 'mark_workers_stale'),
        ('pay_terms', 'mark_workers_stale'),
        ('progress_entries', 'mark_items_stale'),
        ('work_order_lines', 'mark_items_stale')
      ) AS sources (source, marker)
  LOOP
    EXECUTE definition;
  END LOOP;
END;
$$;
--> statement-breakpoint
-- For a record that changes what other rows are worth. Takes their table, its subject and its link to the record.
CREATE FUNCTION mark_dependants_stale() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'INSERT INTO stale_accruals (company_id, subject_ids) SELECT company_id, array_agg(%2$I) FROM %1$I WHERE %3$I = $1 GROUP BY company_id',
    TG_ARGV[0], TG_ARGV[1], TG_ARGV[2]) USING NEW.id;
  RETURN NULL;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER stale_after_update AFTER UPDATE OF is_cancelled ON incentives
FOR EACH ROW EXECUTE FUNCTION mark_dependants_stale('incentive_shares', 'worker_id', 'incentive_id');
--> statement-breakpoint
CREATE TRIGGER stale_after_update AFTER UPDATE OF state, is_closed, party_id ON work_orders
FOR EACH ROW EXECUTE FUNCTION mark_dependants_stale('work_order_lines', 'boq_item_id', 'work_order_id');
--> statement-breakpoint
CREATE TRIGGER stale_after_update AFTER UPDATE OF overtime_factor, day_hours ON companies
FOR EACH ROW EXECUTE FUNCTION mark_dependants_stale('workers', 'id', 'company_id');
