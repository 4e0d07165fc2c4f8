CREATE FUNCTION refuse_second_run() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'This record is already paid by a payroll run. Offset that line first.';
END;
$$;
--> statement-breakpoint
CREATE TRIGGER paid_once AFTER UPDATE OF payroll_run_id ON attendance
FOR EACH ROW WHEN (OLD.payroll_run_id <> NEW.payroll_run_id) EXECUTE FUNCTION refuse_second_run();
--> statement-breakpoint
CREATE TRIGGER paid_once AFTER UPDATE OF payroll_run_id ON piece_work
FOR EACH ROW WHEN (OLD.payroll_run_id <> NEW.payroll_run_id) EXECUTE FUNCTION refuse_second_run();
--> statement-breakpoint
CREATE TRIGGER paid_once AFTER UPDATE OF payroll_run_id ON incentive_shares
FOR EACH ROW WHEN (OLD.payroll_run_id <> NEW.payroll_run_id) EXECUTE FUNCTION refuse_second_run();
--> statement-breakpoint
CREATE TRIGGER paid_once AFTER UPDATE OF payroll_run_id ON arrears
FOR EACH ROW WHEN (OLD.payroll_run_id <> NEW.payroll_run_id) EXECUTE FUNCTION refuse_second_run();
