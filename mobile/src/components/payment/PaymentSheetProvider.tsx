/**
 * Renders the payment sheet above all screens. A live update can unmount the component that opened
 * it while the card page is open, and iOS never dismisses a Modal that unmounts under another view
 * controller: it would stay on top, invisible, and block every touch.
 */
import type { Match } from '@tamis/shared/api/matches';
import { createContext, use, useState, type ReactNode } from 'react';
import { PaymentSheet } from './PaymentSheet';

interface PaymentRequest {
  match: Match;
  onAuthorized?: () => void;
  onCancel?: () => void;
}

type OpenPaymentSheet = (request: PaymentRequest) => void;

const PaymentSheetContext = createContext<OpenPaymentSheet | null>(null);

export function PaymentSheetProvider({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<PaymentRequest>();

  function closeSheet(callback?: () => void): void {
    setRequest(undefined);
    callback?.();
  }

  return (
    <PaymentSheetContext value={setRequest}>
      {children}
      {request && (
        <PaymentSheet
          key={request.match.id}
          match={request.match}
          onClose={() => closeSheet(request.onCancel)}
          onAuthorized={() => closeSheet(request.onAuthorized)}
        />
      )}
    </PaymentSheetContext>
  );
}

export function useOpenPaymentSheet(): OpenPaymentSheet {
  const openPaymentSheet = use(PaymentSheetContext);
  if (!openPaymentSheet) throw new Error('useOpenPaymentSheet requires a PaymentSheetProvider');
  return openPaymentSheet;
}
