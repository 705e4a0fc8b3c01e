/** Returns the tables, of any schema, that have a row whose text contains one of `values`. */
export async function findTablesContaining(server, values) {
  const pool = server.context.database.$client;
  const { rows: tables } = await pool.query(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by name`);
  const patterns = values.map((value) => `%${value}%`);
  const tableNames = [];
  for (const { name } of tables) {
    const { rowCount } = await pool.query(
      `select from ${name} as record where record::text ilike any($1)`,
      [patterns]
    );
    if (rowCount > 0) tableNames.push(name);
  }
  return tableNames;
}
