/** Welcome. */
import type { ReactNode } from 'react';
import { Screen, Skeleton } from '../../src/components/ui';

export { ErrorBoundary } from '../../src/components/shell/ErrorBoundary';

export default function WelcomeScreen(): ReactNode {
  return (
    <Screen title="Welcome">
      <Skeleton />
    </Screen>
  );
}
