/** The server's "now", for countdowns and for the dates on offer. */
import { MINUTE } from '@tamis/shared/constants/durations';
import { useEffect, useState } from 'react';
import { useRuntime } from '../contexts/RuntimeContext';
import { useStore } from './useStore';

export function useNow(tickEvery = MINUTE): number {
  const lead = useStore(useRuntime().client.clockLead);
  const [deviceNow, setDeviceNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setDeviceNow(Date.now()), tickEvery);
    return () => clearInterval(timer);
  }, [tickEvery]);

  return deviceNow + lead;
}
