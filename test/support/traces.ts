/** Looks for words in every column of every table, the job queue's included. */
import sql, { raw } from 'sql-template-tag';

/** Gives `{word: [table, …]}` for the words found. The `dev` schema stands for outside services. */
export async function findTraces({ db }, words) {
  const tables = await db.many(sql`
    select format('%I.%I', schemaname, tablename)::regclass::text as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema', 'dev')`);

  const traces = {};
  for (const { name } of tables) {
    const found = await db.many(sql`
      with content as materialized (select lower(string_agg(t::text, ' ')) as all_rows from ${raw(name)} t)
      select word from content, unnest(${words}::text[]) word
      where strpos(all_rows, lower(word)) > 0
         or strpos(all_rows, encode(convert_to(word, 'utf8'), 'hex')) > 0`);
    for (const { word } of found) (traces[word] ??= []).push(name);
  }
  return traces;
}
