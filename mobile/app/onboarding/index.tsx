/** Onboarding. The drafts live here, so that going back a step loses nothing. */
import { useState, type ReactNode } from 'react';
import { AreaFields } from '../../src/components/profile/AreaFields';
import { Consent } from '../../src/components/profile/Consent';
import { IdentityFields } from '../../src/components/profile/IdentityFields';
import { LevelsFields } from '../../src/components/profile/LevelsFields';
import { OnboardingStep } from '../../src/components/profile/OnboardingStep';
import { firstUnanswered } from '../../src/components/profile/onboardingSteps';
import { WeekFields } from '../../src/components/profile/WeekFields';
import { useMe } from '../../src/contexts/MeContext';
import { useAreaEditor } from '../../src/hooks/profile/useAreaEditor';
import { useIdentityEditor } from '../../src/hooks/profile/useIdentityEditor';
import { useLevelsEditor } from '../../src/hooks/profile/useLevelsEditor';
import { useWeekEditor } from '../../src/hooks/profile/useWeekEditor';

export { ErrorBoundary } from '../../src/components/shell/ErrorBoundary';

export default function OnboardingScreen(): ReactNode {
  const [step, setStep] = useState(firstUnanswered(useMe()));
  const editors = {
    identity: useIdentityEditor(),
    levels: useLevelsEditor(),
    area: useAreaEditor(),
    week: useWeekEditor(),
  };

  return (
    <OnboardingStep key={step} step={step} editor={editors[step]} onMove={setStep}>
      {step === 'identity' && <IdentityFields editor={editors.identity} />}
      {step === 'identity' && <Consent editor={editors.identity} />}
      {step === 'levels' && <LevelsFields editor={editors.levels} />}
      {step === 'area' && <AreaFields editor={editors.area} />}
      {step === 'week' && <WeekFields editor={editors.week} />}
    </OnboardingStep>
  );
}
