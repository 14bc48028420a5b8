-- Distances, and how a circle on the Earth maps onto an ordinary index.

-- Along a great circle of a sphere with the Earth's mean radius.
create function distance_km(lat1 float8, lng1 float8, lat2 float8, lng2 float8) returns float8
language sql immutable parallel safe
return 2 * 6371 * asin(least(1, sqrt(
  sin(radians(lat2 - lat1) / 2) ^ 2
  + cos(radians(lat1)) * cos(radians(lat2)) * sin(radians(lng2 - lng1) / 2) ^ 2)));

-- Strips 2.8 km tall. An index on (band, lng) holds each strip from west to east.
create function latitude_band(lat float8) returns int
language sql immutable parallel safe
return floor(lat * 40);

-- The box around a circle, once for each band that it crosses; `east` is excluded. A circle over
-- the antimeridian has a second box, a full turn away, and one over a pole spans every longitude.
create function boxes_around(lat float8, lng float8, km float8)
returns table (band smallint, south float8, north float8, west float8, east float8)
language plpgsql immutable parallel safe rows 10 as $$
declare
  -- In degrees, with a metre to spare against rounding.
  arc constant float8 := (km + 0.001) / distance_km(0, 0, 1, 0);
  spread constant float8 :=
    case when abs(lat) + arc >= 90 then 180 else asind(least(1, sind(arc) / cosd(lat))) end;
begin
  south := lat - arc;
  north := lat + arc;
  for turn in ceil((lng - spread - 180) / 360)::int .. floor((lng + spread + 180) / 360)::int loop
    west := lng - (spread + 360 * turn);
    east := lng + (spread - 360 * turn);
    for crossed in latitude_band(south) .. latitude_band(north) loop
      band := crossed;
      return next;
    end loop;
  end loop;
end $$;
