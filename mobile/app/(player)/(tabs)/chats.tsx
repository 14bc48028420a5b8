/** Chats. */
import type { ReactNode } from 'react';
import { Screen, Skeleton } from '../../../src/components/ui';

export { ErrorBoundary } from '../../../src/components/shell/ErrorBoundary';

export default function ChatsScreen(): ReactNode {
  return (
    <Screen title="Chats">
      <Skeleton />
    </Screen>
  );
}
