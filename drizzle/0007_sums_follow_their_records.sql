-- Every write adds rows to the running sums, negative ones for what it takes back. A nightly job folds them.
-- A change of rate or of gang holds the lock that new entries and marks wait for, so none is missed.
CREATE FUNCTION sum_new_progress() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO progress_sums
  SELECT company_id, project_id, date, party_id,
    coalesce(sum(qty * (SELECT rate FROM boq_items WHERE company_id = added.company_id AND id = added.boq_item_id)), 0)
  FROM added GROUP BY 1, 2, 3, 4;
  RETURN NULL;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER sum_after_insert AFTER INSERT ON progress_entries
REFERENCING NEW TABLE AS added FOR EACH STATEMENT EXECUTE FUNCTION sum_new_progress();
--> statement-breakpoint
CREATE FUNCTION sum_progress_at_new_rate() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO progress_sums
  SELECT company_id, project_id, date, party_id, sum(qty) * (coalesce(NEW.rate, 0) - coalesce(OLD.rate, 0))
  FROM progress_entries WHERE company_id = NEW.company_id AND boq_item_id = NEW.id GROUP BY 1, 2, 3, 4;
  RETURN NULL;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER sum_after_update AFTER UPDATE OF rate ON boq_items
FOR EACH ROW WHEN (OLD.rate IS DISTINCT FROM NEW.rate) EXECUTE FUNCTION sum_progress_at_new_rate();
--> statement-breakpoint
INSERT INTO progress_sums
SELECT entry.company_id, entry.project_id, date, party_id, coalesce(sum(qty * rate), 0)
FROM progress_entries entry JOIN boq_items item ON item.company_id = entry.company_id AND item.id = boq_item_id
GROUP BY 1, 2, 3, 4 ORDER BY 1, 2, 3;
--> statement-breakpoint
CREATE FUNCTION sum_new_marks() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO attendance_sums
  SELECT company_id, project_id, date,
    (SELECT contractor_id FROM workers WHERE company_id = added.company_id AND id = added.worker_id), status, count(*)
  FROM added GROUP BY 1, 2, 3, 4, 5;
  RETURN NULL;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER sum_after_insert AFTER INSERT ON attendance
REFERENCING NEW TABLE AS added FOR EACH STATEMENT EXECUTE FUNCTION sum_new_marks();
--> statement-breakpoint
CREATE FUNCTION sum_edited_mark() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO attendance_sums
  SELECT company_id, NEW.project_id, NEW.date, contractor_id, edit.status, edit.marks
  FROM workers, (VALUES (OLD.status, -1), (NEW.status, 1)) AS edit (status, marks)
  WHERE company_id = NEW.company_id AND id = NEW.worker_id;
  RETURN NULL;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER sum_after_update AFTER UPDATE OF status ON attendance
FOR EACH ROW WHEN (OLD.status <> NEW.status) EXECUTE FUNCTION sum_edited_mark();
--> statement-breakpoint
CREATE FUNCTION sum_marks_for_new_gang() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO attendance_sums
  SELECT company_id, project_id, date, gang.contractor_id, status, gang.marks
  FROM attendance, (VALUES (OLD.contractor_id, -1), (NEW.contractor_id, 1)) AS gang (contractor_id, marks)
  WHERE company_id = NEW.company_id AND worker_id = NEW.id;
  RETURN NULL;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER sum_after_update AFTER UPDATE OF contractor_id ON workers
FOR EACH ROW WHEN (OLD.contractor_id IS DISTINCT FROM NEW.contractor_id) EXECUTE FUNCTION sum_marks_for_new_gang();
--> statement-breakpoint
INSERT INTO attendance_sums
SELECT mark.company_id, mark.project_id, date, contractor_id, status, count(*)
FROM attendance mark JOIN workers worker ON worker.company_id = mark.company_id AND worker.id = worker_id
GROUP BY 1, 2, 3, 4, 5 ORDER BY 1, 2, 3;
--> statement-breakpoint
-- Takes 1 for movements as they now are, and -1 for what they were before an update.
CREATE FUNCTION sum_movements() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  sign integer := TG_ARGV[0];
BEGIN
  INSERT INTO stock_sums
  SELECT company_id, project_id, vendor_id, material_id, kind, purpose, quality_grade, to_party_id, boq_item_id,
    sign * sum(qty), sign * sum(value), sign * sum(cost_adjustment)
  FROM changed WHERE cancelled_at IS NULL GROUP BY 1, 2, 3, 4, 5, 6, 7, 8, 9;
  RETURN NULL;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER sum_after_insert AFTER INSERT ON stock_transactions
REFERENCING NEW TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION sum_movements('1');
--> statement-breakpoint
CREATE TRIGGER sum_after_update AFTER UPDATE ON stock_transactions
REFERENCING NEW TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION sum_movements('1');
--> statement-breakpoint
CREATE TRIGGER take_back_after_update AFTER UPDATE ON stock_transactions
REFERENCING OLD TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION sum_movements('-1');
--> statement-breakpoint
INSERT INTO stock_sums
SELECT company_id, project_id, vendor_id, material_id, kind, purpose, quality_grade, to_party_id, boq_item_id,
  sum(qty), sum(value), sum(cost_adjustment)
FROM stock_transactions WHERE cancelled_at IS NULL GROUP BY 1, 2, 3, 4, 5, 6, 7, 8, 9 ORDER BY 1, 2, 3;
