/** Reads the device's coarse position. */
import { SECOND } from '@tamis/shared/constants/durations';
import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';

/** Indoors, `getCurrentPositionAsync` may never settle. */
const POSITION_TIMEOUT = 15 * SECOND;

/** Resolves with `undefined` if the permission is denied. */
export async function requestPosition(): Promise<LocationObject | undefined> {
  if (!(await requestForegroundPermissionsAsync()).granted) return undefined;

  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT} ms`)),
      POSITION_TIMEOUT,
    );
    void getCurrentPositionAsync({ accuracy: Accuracy.Low })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
