/** Gives screens the runtime, once it has read back what the device holds. */
import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { createRuntime, startRuntime, type Runtime } from '../runtime';
import type { Services } from '../services';

const RuntimeContext = createContext<Runtime | null>(null);

export function RuntimeProvider({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactNode {
  const [runtime] = useState(() => createRuntime(services));
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    const { ready, stop } = startRuntime(runtime);
    void ready.then(() => setReady(true));
    return stop;
  }, [runtime]);

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.cache}>{isReady && children}</QueryClientProvider>
    </RuntimeContext>
  );
}

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime needs a RuntimeProvider above it');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}
