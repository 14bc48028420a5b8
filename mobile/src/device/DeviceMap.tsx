/** The map on a phone: Apple's on iOS, Google's on Android. */
import type { Point } from '@tamis/shared/api/fields';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import MapView, { Circle, Marker, type LatLng, type Region } from 'react-native-maps';
import { useColorMode, useColors } from '../constants/theme';
import type { Disc, PinMapProps } from '../services/map';
import { spanOf } from '../utils/mapGeometry';

const CENTRED = { x: 0.5, y: 0.5 };

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

function toRegion(disc: Disc): Region {
  const { lat, lng } = spanOf(disc);
  return { ...toLatLng(disc), latitudeDelta: lat, longitudeDelta: lng };
}

export function DeviceMap({ area, focus, pins, onScale, onPressAway }: PinMapProps): ReactNode {
  const map = useRef<MapView>(null);
  const shownFocus = useRef(focus);
  const { brand } = useColors();
  const { width } = useWindowDimensions();
  const mode = useColorMode();

  useEffect(() => {
    if (shownFocus.current !== focus) map.current?.animateToRegion(toRegion(focus), 300);
    shownFocus.current = focus;
  }, [focus]);

  return (
    <MapView
      // Android reads its colour scheme only when the map is made.
      key={mode}
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(focus)}
      userInterfaceStyle={mode}
      onRegionChangeComplete={({ longitudeDelta }) => onScale(longitudeDelta / width)}
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onPressAway()}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      showsPointsOfInterests={false}
      toolbarEnabled={false}
    >
      <Circle
        center={toLatLng(area)}
        radius={area.radiusKm * 1000}
        strokeColor={brand}
        strokeWidth={1.5}
        fillColor={`${brand}14`}
      />
      {pins.map(({ key, point, label, face, onPress }) => (
        <Marker
          key={key}
          coordinate={toLatLng(point)}
          anchor={CENTRED}
          accessibilityRole="button"
          accessibilityLabel={label}
          onPress={onPress}
          stopPropagation
        >
          {face}
        </Marker>
      ))}
    </MapView>
  );
}
