/** The practical side of a match: the place, who books it, and the money. */
import type { Match } from '@tamis/shared/api/matches';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMatchCommand } from '../../hooks/useMatchCommand';
import { Button, ErrorNotice, InfoRow, RowGroup } from '../ui';
import { getCourtBooker } from './courtBooker';
import { FreeCancelRow, MoneyRow } from './MoneyRows';

export function MatchFacts({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation('matches');
  const book = useMatchCommand('POST /matches/:id/court', match);
  const { venueNote, freeCancelUntil, partner, actions } = match;
  const booker = getCourtBooker(match);

  return (
    <>
      <RowGroup>
        {venueNote !== null && <InfoRow icon="location" title={venueNote} />}
        {actions.includes('cancel') && (
          <InfoRow
            icon="tennisball"
            title={t('court.title')}
            help={t(`court.${booker}`, { name: partner.displayName })}
          >
            {booker !== 'me' && actions.includes('book_court') && (
              <Button
                small
                writes
                variant="soft"
                label={t('court.take')}
                busy={book.busy}
                onPress={book.send}
              />
            )}
          </InfoRow>
        )}
        <MoneyRow match={match} />
        {freeCancelUntil !== null && <FreeCancelRow until={freeCancelUntil} />}
      </RowGroup>
      <ErrorNotice {...book.failure} />
    </>
  );
}
