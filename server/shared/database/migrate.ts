import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type pg from 'pg';

// A restore brings no roles or rights, so this runs at every start. The restricted role gets
// only the tables that row-level security guards: a table without it is out of reach.
const GRANT_RESTRICTED_ROLE = `
do $$
declare
  tenant name := session_user || '_tenant';
  guarded regclass;
begin
  begin
    if not exists (select from pg_roles where rolname = tenant) then
      execute format('create role %I nologin', tenant);
      execute format('grant %I to session_user', tenant);
    end if;
  exception when duplicate_object or unique_violation then
    null; -- A server of another database made it at the same moment.
  end;
  revoke all on function enqueue_job from public;
  execute format('grant execute on function enqueue_job to %I', tenant);
  for guarded in
    select oid from pg_class
    where relrowsecurity and relnamespace = 'public'::regnamespace and not has_table_privilege(tenant, oid, 'select')
  loop
    execute format('grant select, insert, update, delete on %s to %I', guarded, tenant);
  end loop;
end $$`;

/** Brings the database up to date. Servers that start together take turns. */
export async function migrateDatabase(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query(
      `select pg_advisory_lock(hashtext('plinthbook migrations'))`,
    );
    await runMigrations({ pgPool: pool });
    await migrate(drizzle({ client }), { migrationsFolder: 'drizzle' });
    await client.query(GRANT_RESTRICTED_ROLE);
  } finally {
    // Ending the connection frees the lock.
    client.release(true);
  }
}
