-- The geocoder's places. The server fills these tables when it first starts.

create extension if not exists fuzzystrmatch;

-- A French department, or another country.
create table regions (
  code text primary key,
  -- Null for a country, which is named in the reader's language.
  department_name text,
  -- What people add to a place's name to mean this region: "93", "bretagne", "suisse".
  words text[] not null
);

create table places (
  id integer primary key,
  lat real not null,
  lng real not null,
  population integer not null,
  -- It has no point of its own, and borrows one from nearby.
  approximate boolean not null,
  -- A position can be named after it. Not so Paris, whose arrondissements serve.
  landmark boolean not null,
  region text not null,
  label text not null,
  time_zone text not null
);
create index on places using gist (point(lng, lat)) where landmark;

create type place_name_kind as enum ('name', 'alias', 'postcode');

-- Each way to type a place, as a key: lower case, without accents or punctuation.
create table place_names (
  place_id integer not null,
  -- How likely this place is the one meant, in people.
  weight integer not null,
  kind place_name_kind not null,
  key text collate "C" not null,
  -- A foreign town is shown as it was asked for: Londres or London.
  spellings text[]
);
create index on place_names (key);
