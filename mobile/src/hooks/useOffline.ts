/** Whether the device is offline, which disables every write but chat messages. */
import { useRuntime } from '../contexts/RuntimeContext';
import { useStore } from './useStore';

export function useOffline(): boolean {
  return useStore(useRuntime().connection.status) === 'offline';
}
