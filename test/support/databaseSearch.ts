/** Searches for words in every column of every table, including the job queues. */
import sql, { raw } from 'sql-template-tag';

/** Returns `{word: [table, …]}`. It skips the `dev` schema, which holds the stand-ins' data. */
export async function findWordsInDatabase({ db }, words) {
  const tables = await db.many(sql`
    select format('%I.%I', schemaname, tablename)::regclass::text as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema', 'dev')`);

  const tablesByWord = {};
  for (const { name } of tables) {
    const found = await db.many(sql`
      with content as materialized (select lower(string_agg(t::text, ' ')) as all_rows from ${raw(name)} t)
      select word from content, unnest(${words}::text[]) word
      where strpos(all_rows, lower(word)) > 0
         or strpos(all_rows, encode(convert_to(word, 'utf8'), 'hex')) > 0`);
    for (const { word } of found) (tablesByWord[word] ??= []).push(name);
  }
  return tablesByWord;
}
