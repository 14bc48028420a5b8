/** A store's value, kept current. */
import { useSyncExternalStore } from 'react';
import type { Store } from '../utils/store';

export function useStore<Value>(store: Pick<Store<Value>, 'get' | 'subscribe'>): Value {
  return useSyncExternalStore(store.subscribe, store.get);
}
