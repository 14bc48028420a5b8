/** The frame of one onboarding question: progress, the question, and the ways on and back. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../constants/theme';
import type { Saver } from '../../hooks/profile/useEditor';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { SignOut } from '../settings/SignOut';
import { Column, IconButton, Row, Screen, Text } from '../ui';
import { STEPS, type Step } from './onboardingSteps';
import { SaveFooter } from './SaveFooter';

interface Props {
  step: Step;
  editor: Saver;
  onMove: (step: Step) => void;
  children: ReactNode;
}

export function OnboardingStep({ step, editor, onMove, children }: Props): ReactNode {
  const { t } = useTranslation(['profile', 'common']);
  const styles = useStyles();
  const index = STEPS.indexOf(step);
  const [previous, next] = [STEPS[index - 1], STEPS[index + 1]];
  const back = previous && ((): void => onMove(previous));
  const progress = t('onboarding.progress', { step: index + 1, steps: STEPS.length });
  useAndroidBack(back);

  return (
    <Screen
      title={
        <Column grow gap="xs" style={styles.progress}>
          <Text variant="tag" color="onBar" aria-hidden>
            {progress}
          </Text>
          <Row
            gap="xs"
            accessible
            role="progressbar"
            aria-label={progress}
            aria-valuemin={0}
            aria-valuemax={STEPS.length}
            aria-valuenow={index + 1}
          >
            {STEPS.map((each, rank) => (
              <View key={each} style={[styles.stretch, rank <= index && styles.reached]} />
            ))}
          </Row>
        </Column>
      }
      back={back}
      right={
        <SignOut
          button={(action) => <IconButton icon="log-out-outline" color="onBar" {...action} />}
        />
      }
      footer={
        <SaveFooter
          editor={editor}
          label={t(next ? 'common:continue' : 'onboarding.finish')}
          onSaved={() => next && onMove(next)}
        />
      }
    >
      <Column gap="xs" style={styles.question}>
        <Text variant="headline" role="heading">
          {t(`${step}.question`)}
        </Text>
        <Text color="muted">{t(`${step}.why`)}</Text>
      </Column>
      {children}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  progress: { marginRight: space.ms },
  stretch: { flex: 1, height: 4, borderRadius: radius.pill, backgroundColor: colors.barLine },
  reached: { backgroundColor: colors.mint },
  question: { marginVertical: space.xs },
}));
