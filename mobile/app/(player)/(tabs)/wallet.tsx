/** Wallet. */
import type { ReactNode } from 'react';
import { Screen, Skeleton } from '../../../src/components/ui';

export { ErrorBoundary } from '../../../src/components/shell/ErrorBoundary';

export default function WalletScreen(): ReactNode {
  return (
    <Screen title="Wallet">
      <Skeleton />
    </Screen>
  );
}
