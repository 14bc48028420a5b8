/** Reads the device's coarse position. */
import { SECOND } from '@tamis/shared/constants/durations';
import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';
import { withTimeout } from './timeout';

/** Indoors, `getCurrentPositionAsync` may never settle. */
const POSITION_TIMEOUT = 15 * SECOND;

/** Resolves with `undefined` if the permission is denied. */
export async function requestPosition(): Promise<LocationObject | undefined> {
  if (!(await requestForegroundPermissionsAsync()).granted) return undefined;

  return withTimeout(
    getCurrentPositionAsync({ accuracy: Accuracy.Low }),
    POSITION_TIMEOUT,
    () => new Error(`No position within ${POSITION_TIMEOUT} ms`),
  );
}
