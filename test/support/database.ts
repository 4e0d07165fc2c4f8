import pg from 'pg';

/** Runs SQL as the database's owner, behind the API's back. */
export async function runSql(
  text,
  values = undefined,
  databaseUrl = process.env.TEST_DATABASE_URL,
) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  const { rows } = await client.query(text, values).finally(() => client.end());
  return rows;
}
