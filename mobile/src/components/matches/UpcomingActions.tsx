/** Chat, Remind and Cancel. */
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui';
import { ActionRow, inRow, type ActionProps } from './ActionRow';
import { CancelDialog } from './CancelDialog';
import { RemindButton } from './RemindButton';

/** Three labels fit a phone's width only in the small size. */
const LOOK = inRow(true);

export function UpcomingActions({ match }: ActionProps): ReactNode {
  const { t } = useTranslation('matches');
  const [cancelling, setCancelling] = useState(false);

  return (
    <ActionRow small>
      {match.actions.includes('chat') && (
        <Button {...LOOK} label={t('chat')} onPress={() => router.navigate(`/chat/${match.id}`)} />
      )}
      <RemindButton {...LOOK} match={match} />
      <Button
        {...LOOK}
        writes
        variant="dangerOutline"
        label={t('cancel')}
        onPress={() => setCancelling(true)}
      />
      {cancelling && <CancelDialog match={match} onClose={() => setCancelling(false)} />}
    </ActionRow>
  );
}
