/** The map, as Discover needs it: it places what it is given, and decides nothing. */
import type { Point } from '@tamis/shared/api/fields';
import type { ReactNode } from 'react';

export interface Disc extends Point {
  radiusKm: number;
}

export interface MapPin {
  key: string;
  point: Point;
  /** What a screen reader says. */
  label: string;
  /** Drawn centred on the point. */
  face: ReactNode;
  onPress: () => void;
}

export interface PinMapProps {
  /** The search area, which is outlined. */
  area: Disc;
  /** The map moves to show this whenever it is a new object. */
  focus: Disc;
  pins: MapPin[];
  /** Reports how many degrees of longitude one point of the screen spans. */
  onScale: (degreesPerPoint: number) => void;
  onPressAway: () => void;
}
