/** Picks when a match starts. Its time zone library loads on first use, not at launch. */
import { lazy, Suspense, type ComponentProps, type ReactNode } from 'react';

const StartStrips = lazy(() => import('./StartStrips'));

export function StartPicker(props: ComponentProps<typeof StartStrips>): ReactNode {
  return (
    <Suspense>
      <StartStrips {...props} />
    </Suspense>
  );
}
