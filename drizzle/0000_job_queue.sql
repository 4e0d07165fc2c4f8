-- Lets the restricted role add a job inside its own transaction.
CREATE FUNCTION enqueue_job(task text, payload json, run_at timestamptz, job_key text, priority integer DEFAULT 0)
RETURNS void LANGUAGE sql SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
  SELECT graphile_worker.add_job(task, payload, run_at => run_at, priority => priority, job_key => job_key, job_key_mode => 'preserve_run_at');
$$;
--> statement-breakpoint
REVOKE ALL ON FUNCTION enqueue_job FROM PUBLIC;
