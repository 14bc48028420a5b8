/** What is held, when it is charged, and when it is not. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, IconTile, Row, Text } from '../ui';

const STEPS = [
  { step: 'now', icon: 'lock-closed' },
  { step: 'after', icon: 'tennisball' },
  { step: 'otherwise', icon: 'arrow-undo' },
] as const;

export function HoldSteps({ amount }: { amount: string }): ReactNode {
  const { t } = useTranslation('payment');
  return STEPS.map(({ step, icon }) => (
    <Row key={step} gap="ms" align="flex-start">
      <IconTile icon={icon} size={32} />
      <Column gap="none" grow>
        <Text variant="label">{t(`steps.${step}`)}</Text>
        <Text variant="caption" color="muted">
          {t(`steps.${step}Help`, { amount })}
        </Text>
      </Column>
    </Row>
  ));
}
