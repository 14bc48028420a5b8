/** A change of plan that waits for an answer. */
import type { Match } from '@tamis/shared/api/matches';
import { formatDayAndTime } from '@tamis/shared/utils/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { radius, space, themedStyles } from '../../constants/theme';
import { useMatchCommand } from '../../hooks/useMatchCommand';
import { useReader } from '../../hooks/useReader';
import { Column, Icon, Row, Text } from '../ui';
import { AcceptDeclineButtons } from './AcceptDeclineButtons';

export function ChangeRequest({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation('matches');
  const styles = useStyles();
  const reader = useReader();
  const agree = useMatchCommand('POST /matches/:id/change/accept', match);
  const disagree = useMatchCommand('POST /matches/:id/change/decline', match);

  const asked = match.actions.includes('answer_change');
  if (!match.change || !(asked || match.actions.includes('withdraw_change'))) return null;
  const { kind, number, startAt } = match.change;
  const words = {
    name: match.partner.displayName,
    time: startAt && formatDayAndTime(startAt, reader),
  };

  return (
    <Column gap="xs" style={styles.request}>
      <Row align="flex-start" aria-live="polite">
        <Icon name={kind === 'call_off' ? 'rainy' : 'swap-horizontal'} color="warning" />
        <Column gap="xs" grow>
          <Text variant="label" color="warning">
            {t(`change.${asked ? 'theirs' : 'mine'}.${kind}`, words)}
          </Text>
          <Text variant="caption" color="second">
            {t(`change.${asked ? 'theirs' : 'mine'}.help`, words)}
          </Text>
        </Column>
      </Row>
      <AcceptDeclineButtons
        small
        accept={
          asked
            ? { label: t('change.agree'), command: agree, onPress: () => agree.send({ number }) }
            : undefined
        }
        decline={{
          label: t(asked ? 'change.keep' : 'change.withdraw'),
          command: disagree,
          onPress: () => disagree.send({ number }),
        }}
      />
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  request: {
    padding: space.ms,
    paddingBottom: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.warningFill,
  },
}));
