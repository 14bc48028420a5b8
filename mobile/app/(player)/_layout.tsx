/** The screens of an onboarded player: the tabs, and whatever is pushed over them. */
import type { ReactNode } from 'react';
import { PaymentSheetProvider } from '../../src/components/payment/PaymentSheetProvider';
import { ScreenStack } from '../../src/components/shell/ScreenStack';
import { MessengerProvider } from '../../src/contexts/MessengerContext';
import { usePurchaseRecovery } from '../../src/hooks/useBilling';
import { useInbox } from '../../src/hooks/useChat';
import { usePush } from '../../src/hooks/usePush';

export { ErrorBoundary } from '../../src/components/shell/ErrorBoundary';

/** A screen opened from a link has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

export default function PlayerLayout(): ReactNode {
  usePush();
  usePurchaseRecovery();
  // Read ahead, so that a match's chat can be written to offline even if it was never opened.
  useInbox();
  return (
    <MessengerProvider>
      <PaymentSheetProvider>
        <ScreenStack />
      </PaymentSheetProvider>
    </MessengerProvider>
  );
}
