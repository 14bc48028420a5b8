/** Entering the code that was mailed or texted. */
import { Redirect } from 'expo-router';
import { use, type ReactNode } from 'react';
import { LogoPlate } from '../../src/components/signIn/Brand';
import { CodeForm } from '../../src/components/signIn/CodeForm';
import { WelcomeFrame } from '../../src/components/signIn/WelcomeFrame';
import { RecipientContext } from '../../src/contexts/RecipientContext';

export { ErrorBoundary } from '../../src/components/shell/ErrorBoundary';

export default function CodeScreen(): ReactNode {
  const [recipient] = use(RecipientContext);
  if (!recipient) return <Redirect href="/auth" />;
  return (
    <WelcomeFrame above={<LogoPlate />}>
      <CodeForm recipient={recipient} />
    </WelcomeFrame>
  );
}
