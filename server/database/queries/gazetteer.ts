/** Fills the geocoder's tables. */
import sql, { type Sql } from 'sql-template-tag';
import type { Db } from '../connection';

export interface NewRegion {
  code: string;
  departmentName?: string;
  words: string[];
}

export interface NewPlace {
  id: number;
  lat: number;
  lng: number;
  population: number;
  approximate: boolean;
  landmark: boolean;
  region: string;
  label: string;
  timeZone: string;
}

export interface NewName {
  placeId: number;
  weight: number;
  kind: 'name' | 'alias' | 'postcode';
  key: string;
  spellings?: string[];
}

export interface GazetteerRows {
  regions: NewRegion;
  places: NewPlace;
  names: NewName;
}

const INSERTS: Record<keyof GazetteerRows, (json: string) => Sql> = {
  regions: (json) => sql`
    insert into regions select * from jsonb_to_recordset(${json})
      as given (code text, "departmentName" text, words text[])`,
  places: (json) => sql`
    insert into places select * from jsonb_to_recordset(${json})
      as given (id int, lat real, lng real, population int, approximate bool, landmark bool,
                region text, label text, "timeZone" text)`,
  names: (json) => sql`
    insert into place_names select * from jsonb_to_recordset(${json})
      as given ("placeId" int, weight int, kind place_name_kind, key text, spellings text[])`,
};

/** Waits for any other process that is filling the tables, and says whether they are still empty. */
export async function claimEmptyGazetteer(tx: Db): Promise<boolean> {
  await tx.run(sql`select pg_advisory_xact_lock(hashtext('tamis:places'))`);
  return (await tx.run(sql`select from regions limit 1`)) === 0;
}

export async function insertRows(tx: Db, table: keyof GazetteerRows, json: string): Promise<void> {
  await tx.run(INSERTS[table](json));
}

export async function analyzeGazetteer(tx: Db): Promise<void> {
  await tx.run(sql`analyze regions, places, place_names`);
}
