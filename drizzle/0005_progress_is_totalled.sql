-- An entry's item, party and quantity never change: a mistake is corrected by another entry.
CREATE FUNCTION add_to_progress_totals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO progress_totals (company_id, boq_item_id, party_id, qty)
  SELECT company_id, boq_item_id, party_id, sum(qty) FROM added GROUP BY 1, 2, 3 ORDER BY 1, 2, 3
  ON CONFLICT (company_id, boq_item_id, party_id) DO UPDATE SET qty = progress_totals.qty + excluded.qty;
  RETURN NULL;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER total_after_insert AFTER INSERT ON progress_entries
REFERENCING NEW TABLE AS added FOR EACH STATEMENT EXECUTE FUNCTION add_to_progress_totals();
