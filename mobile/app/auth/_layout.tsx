/** Signing in. */
import { useState, type ReactNode } from 'react';
import { ScreenStack } from '../../src/components/shell/ScreenStack';
import { RecipientContext, type Recipient } from '../../src/contexts/RecipientContext';

export { ErrorBoundary } from '../../src/components/shell/ErrorBoundary';

export default function SignInLayout(): ReactNode {
  const recipient = useState<Recipient>();
  return (
    <RecipientContext value={recipient}>
      <ScreenStack />
    </RecipientContext>
  );
}
