/** Onboarding. */
import type { ReactNode } from 'react';
import { Screen, Skeleton } from '../../src/components/ui';

export { ErrorBoundary } from '../../src/components/shell/ErrorBoundary';

export default function OnboardingScreen(): ReactNode {
  return (
    <Screen title="Onboarding">
      <Skeleton />
    </Screen>
  );
}
