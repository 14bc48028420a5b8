/** What to do when a match cannot go as planned: move it, call it off, or report the partner. */
import type { Match } from '@tamis/shared/api/matches';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMatchCommand } from '../../hooks/useMatchCommand';
import { useOffline } from '../../hooks/useOffline';
import { CancelAndReport } from '../safety/CancelAndReport';
import { Dialog, LinkRow, RowGroup } from '../ui';
import { MoveSheet, type RequestProps } from './MoveSheet';
import { NoShowDialog } from './NoShowDialog';

const WAYS = [
  { way: 'move', action: 'change', icon: 'swap-horizontal', tone: 'brand' },
  { way: 'callOff', action: 'change', icon: 'rainy', tone: 'brand' },
  { way: 'noShow', action: 'no_show', icon: 'person-remove', tone: 'warning' },
  { way: 'report', action: 'cancel', icon: 'flag', tone: 'danger' },
] as const;

function CallOffDialog({ match, onClose, onSent }: RequestProps): ReactNode {
  const { t } = useTranslation('matches');
  const ask = useMatchCommand('POST /matches/:id/change', match, onSent);
  return (
    <Dialog
      visible
      title={t('change.callOffTitle')}
      body={t('change.callOffBody', { name: match.partner.displayName })}
      error={ask.failure.error}
      confirm={{
        label: t('change.askCallOff'),
        writes: true,
        busy: ask.busy,
        onPress: () => ask.send({ kind: 'call_off' }),
      }}
      dismissLabel={t('cancelling.match.keep')}
      onClose={onClose}
    />
  );
}

export function Setbacks({ match, onSent }: { match: Match; onSent: () => void }): ReactNode {
  const { t } = useTranslation('matches');
  const offline = useOffline();
  const [open, setOpen] = useState<(typeof WAYS)[number]['way']>();
  const offered = WAYS.filter(({ action }) => match.actions.includes(action));

  const onClose = (): void => setOpen(undefined);
  const request: RequestProps = {
    match,
    onClose,
    onSent() {
      onClose();
      onSent();
    },
  };

  return (
    <>
      {match.state === 'accepted' && (
        <RowGroup label={t('setbacks.title')}>
          {offered.map(({ way, icon, tone }) => (
            <LinkRow
              key={way}
              icon={icon}
              tone={tone}
              title={t(`setbacks.${way}.title`)}
              help={t(`setbacks.${way}.help`)}
              disabled={offline}
              onPress={() => setOpen(way)}
            />
          ))}
        </RowGroup>
      )}
      {open === 'move' && <MoveSheet {...request} />}
      {open === 'callOff' && <CallOffDialog {...request} />}
      {open === 'noShow' && <NoShowDialog {...request} />}
      <CancelAndReport match={match} visible={open === 'report'} onClose={onClose} />
    </>
  );
}
