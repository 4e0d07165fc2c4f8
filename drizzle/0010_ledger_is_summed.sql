-- Entries never change, and a company's posters take turns.
CREATE FUNCTION add_to_ledger_sums() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO ledger_sums (company_id, project_id, party_id, kind, purpose, amount)
  SELECT company_id, project_id, party_id, kind, purpose, sum(amount) FROM added GROUP BY 1, 2, 3, 4, 5
  ON CONFLICT ON CONSTRAINT ledger_sums_key DO UPDATE SET amount = ledger_sums.amount + excluded.amount;
  RETURN NULL;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER sum_after_insert AFTER INSERT ON ledger_entries
REFERENCING NEW TABLE AS added FOR EACH STATEMENT EXECUTE FUNCTION add_to_ledger_sums();
--> statement-breakpoint
INSERT INTO ledger_sums (company_id, project_id, party_id, kind, purpose, amount)
SELECT company_id, project_id, party_id, kind, purpose, sum(amount) FROM ledger_entries GROUP BY 1, 2, 3, 4, 5;
--> statement-breakpoint
-- Stored wages lack their new columns until they are worked out again.
INSERT INTO stale_accruals (company_id, subject_ids)
SELECT company_id, array_agg(id) FROM workers GROUP BY company_id;
