/** An open dispute: both sides of the story, and the way to end it oneself. */
import type { Match } from '@tamis/shared/api/matches';
import { formatPrice } from '@tamis/shared/utils/money';
import { formatDayAndTime } from '@tamis/shared/utils/time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { space, themedStyles } from '../../constants/theme';
import { useMatchCommand } from '../../hooks/useMatchCommand';
import { useReader } from '../../hooks/useReader';
import { getStakeCents } from '../../utils/quote';
import { Button, Card, Column, Dialog, Text } from '../ui';
import { StatementForm } from './StatementForm';

interface Props {
  match: Match;
  dispute: NonNullable<Match['dispute']>;
}

export function DisputeCard({ match, dispute }: Props): ReactNode {
  const { t } = useTranslation('matches');
  const styles = useStyles();
  const reader = useReader();
  const [conceding, setConceding] = useState(false);
  const concede = useMatchCommand('POST /matches/:id/concede', match);

  const { myRole, partner, expiresAt } = match;
  const { concession } = dispute;
  const paid = concession !== 'not_played' && match.priceCents > 0 && myRole !== 'equal';
  const outcome = [
    t(
      `dispute.outcome.${concession === 'played' || concession === 'no_show' ? concession : 'not_played'}`,
    ),
    t(`dispute.outcome.${paid ? myRole : 'unpaid'}`, {
      amount: formatPrice(getStakeCents(match), reader.locale),
    }),
  ];

  function openConcedeDialog(): void {
    concede.reset();
    setConceding(true);
  }

  return (
    <Card>
      <Text variant="heading" role="heading">
        {t('dispute.title')}
      </Text>
      <Text color="second">
        {expiresAt
          ? t('dispute.closes', { time: formatDayAndTime(expiresAt, reader) })
          : t('dispute.review')}
      </Text>
      {dispute.partnerStatement !== null && (
        <Column gap="xs" style={styles.quote}>
          <Text variant="label">{t('dispute.theirs', { name: partner.displayName })}</Text>
          <Text color="second" selectable>
            {dispute.partnerStatement}
          </Text>
        </Column>
      )}
      <StatementForm match={match} saved={dispute.myStatement ?? ''} />
      <Button writes variant="soft" label={t('dispute.concede')} onPress={openConcedeDialog} />
      <Dialog
        visible={conceding}
        title={t('dispute.concedeTitle')}
        body={outcome.join(' ')}
        error={concede.failure.error}
        confirm={{
          label: t('dispute.concedeConfirm'),
          writes: true,
          busy: concede.busy,
          onPress: concede.send,
        }}
        onClose={() => setConceding(false)}
      />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  quote: { paddingLeft: space.ms, borderLeftWidth: 3, borderLeftColor: colors.line },
}));
