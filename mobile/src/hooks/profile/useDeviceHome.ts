/** Finds a home from the device's coarse position. */
import { SECOND } from '@tamis/shared/constants/durations';
import { useMutation } from '@tanstack/react-query';
import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../api/errors';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { ChosenHome } from './useAreaEditor';
import { refuse } from './useEditor';

export interface DeviceHome {
  locate: () => void;
  /** Stops waiting, so that a late position cannot replace a place picked meanwhile. */
  abandon: () => void;
  busy: boolean;
  failure?: string;
}

/** Indoors, a phone can look for its position without end. */
function positionInTime(): Promise<LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No position came')), 15 * SECOND);
    void getCurrentPositionAsync({ accuracy: Accuracy.Low })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** About 100 m: enough to name a district, and no more leaves the phone. */
function blurred(degrees: number): number {
  return Math.round(degrees * 1000) / 1000;
}

export function useDeviceHome(onFound: (home: ChosenHome) => void): DeviceHome {
  const { t } = useTranslation('profile');
  const { client } = useRuntime();
  const { mutate, reset, isPending, error } = useMutation<ChosenHome, unknown>({
    async mutationFn() {
      if (!(await requestForegroundPermissionsAsync()).granted) refuse(t('area.refused'));
      const { coords } = await positionInTime();
      const query = { lat: blurred(coords.latitude), lng: blurred(coords.longitude) };
      const { alternatives, ambiguous, ...place } = await client.call('GET /geo/reverse', {
        query,
      });
      return { ...place, nearby: [place, ...alternatives] };
    },
  });
  const cause = error instanceof ApiError ? error.message : t('area.unavailable');

  return {
    locate: () => mutate(undefined, { onSuccess: onFound }),
    abandon: reset,
    busy: isPending,
    failure: error ? cause : undefined,
  };
}
