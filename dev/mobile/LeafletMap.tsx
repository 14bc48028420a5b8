/** The map in a browser. It has no tiles: the names of nearby places come from our own server. */
import type { Point } from '@tamis/shared/api/fields';
import * as L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { useApiQuery } from '../../mobile/src/api/hooks';
import { Text, Touchable } from '../../mobile/src/components/ui';
import { useColors } from '../../mobile/src/constants/theme';
import type { Disc, PinMapProps } from '../../mobile/src/services/map';
import { cluster, spanOf } from '../../mobile/src/utils/mapGeometry';
import './leafletMap.css';

/** In points: between two names, and between a name and a pin. */
const ROOM = { name: 84, pin: 52 };

function toBounds(disc: Disc): L.LatLngBounds {
  const span = spanOf(disc);
  const corner = (side: number): L.LatLng =>
    L.latLng(disc.lat + side * span.lat, disc.lng + side * span.lng);
  return L.latLngBounds(corner(-0.5), corner(0.5));
}

function Placed(props: { map: L.Map; point: Point; children: ReactNode }): ReactNode {
  const { map, point, children } = props;
  const [html] = useState(() => L.DomUtil.create('div', 'map-placed'));

  useEffect(() => {
    const icon = L.divIcon({ html, className: '', iconSize: [0, 0] });
    const marker = L.marker([point.lat, point.lng], { icon, keyboard: false }).addTo(map);
    // A marker that listens for clicks keeps them from the map.
    marker.on('click', () => undefined);
    return () => void marker.remove();
  }, [map, html, point.lat, point.lng]);

  return createPortal(children, html);
}

function PlaceNames(props: { map: L.Map; area: Disc; pins: Point[]; scale: number }): ReactNode {
  const { map, area, pins, scale } = props;
  const query = { lat: area.lat, lng: area.lng, radiusKm: Math.ceil(1.6 * area.radiusKm) };
  const places = useApiQuery('GET /geo/around', { query }).data?.items ?? [];
  const uncovered = places.filter(
    (place) => cluster([place, area, ...pins], (point) => point, ROOM.pin * scale)[0]?.length === 1,
  );

  return cluster(uncovered, (place) => place, ROOM.name * scale).map(([place]) => (
    <Placed key={`${place.lat},${place.lng}`} map={map} point={place}>
      <Text variant="micro" weight="medium" color="muted" center>
        {place.districtLabel}
      </Text>
    </Placed>
  ));
}

export default function LeafletMap(props: PinMapProps): ReactNode {
  const { area, focus, pins } = props;
  const { brand, soft, line } = useColors();
  const ground = useRef<HTMLDivElement>(null);
  const [view, setView] = useState<{ map: L.Map; scale: number }>();
  const map = view?.map;

  const onPressAway = useEffectEvent(props.onPressAway);
  const onZoom = useEffectEvent((map: L.Map) => {
    const scale = 360 / L.CRS.EPSG3857.scale(map.getZoom());
    setView({ map, scale });
    props.onScale(scale);
  });

  useEffect(() => {
    if (!ground.current) return;
    const map = L.map(ground.current, {
      attributionControl: false,
      zoomControl: false,
      zoomAnimation: false,
      zoomSnap: 0,
      minZoom: 7,
      maxZoom: 15,
    });
    map.on({ zoomend: () => onZoom(map), click: () => onPressAway() }).fitWorld();
    return () => void map.remove();
  }, []);

  useEffect(() => void map?.invalidateSize().fitBounds(toBounds(focus)), [map, focus]);

  useEffect(() => {
    if (!map) return;
    const look = { color: brand, weight: 1.5, interactive: false };
    const drawn = L.layerGroup([
      L.circle(area, { ...look, radius: area.radiusKm * 1000, fillOpacity: 0.06 }),
      L.circleMarker(area, { ...look, radius: 4, fillOpacity: 1 }),
    ]).addTo(map);
    return () => void drawn.remove();
  }, [map, area, brand]);

  return (
    <>
      <div ref={ground} className="map-ground" style={{ backgroundColor: soft, color: line }} />
      {view && <PlaceNames {...view} area={area} pins={pins.map(({ point }) => point)} />}
      {map &&
        pins.map(({ key, point, label, face, onPress }) => (
          <Placed key={key} map={map} point={point}>
            <Touchable aria-label={label} onPress={onPress}>
              {face}
            </Touchable>
          </Placed>
        ))}
    </>
  );
}
