/** Welcome. */
import type { ReactNode } from 'react';
import { Brand } from '../../src/components/signIn/Brand';
import { LegalLinks } from '../../src/components/signIn/LegalLinks';
import { SignInForm } from '../../src/components/signIn/SignInForm';
import { WelcomeFrame } from '../../src/components/signIn/WelcomeFrame';

export { ErrorBoundary } from '../../src/components/shell/ErrorBoundary';

export default function WelcomeScreen(): ReactNode {
  return (
    <WelcomeFrame above={<Brand />} below={<LegalLinks />}>
      <SignInForm />
    </WelcomeFrame>
  );
}
