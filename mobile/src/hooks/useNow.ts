/** The server's "now", for countdowns and for the dates on offer. */
import { MINUTE } from '@tamis/shared/constants/durations';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useRuntime } from '../contexts/RuntimeContext';
import { useStore } from './useStore';

export function useNow(tickEvery = MINUTE): number {
  const lead = useStore(useRuntime().client.clockLead);
  const [deviceNow, setDeviceNow] = useState(Date.now);

  useEffect(() => {
    const updateNow = (): void => setDeviceNow(Date.now());
    const timer = setInterval(updateNow, tickEvery);
    // Timers are suspended while the app is in the background.
    const unsubscribe = focusManager.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [tickEvery]);

  return deviceNow + lead;
}
