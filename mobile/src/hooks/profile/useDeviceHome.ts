/** Finds a home from the device's coarse position. */
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../api/errors';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { ChosenHome } from './useAreaEditor';
import { refuse } from './useEditor';

interface DeviceHome {
  locate: () => void;
  /** Stops waiting, so that a late position cannot replace a place picked meanwhile. */
  abandon: () => void;
  busy: boolean;
  failure?: string;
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
      const { requestPosition } = await import('../../utils/position');
      const { coords } = (await requestPosition()) ?? refuse(t('area.refused'));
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
