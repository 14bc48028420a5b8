/** The ways to more partners: a wider radius that really finds some, an alert, an invitation. */
import type { Sport } from '@tamis/shared/constants/sports';
import { sportName } from '@tamis/shared/utils/sports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../contexts/MeContext';
import { useServices } from '../../contexts/RuntimeContext';
import { useLocale } from '../../hooks/useLocale';
import { LinkRow, RowGroup } from '../ui';
import { JoinAlertRow } from './JoinAlertRow';
import { WiderRadiusRows } from './WiderRadiusRows';

/** `isAreaEmpty`: the player's own radius finds nobody. */
export function MorePlayers({
  sport,
  isAreaEmpty,
}: {
  sport: Sport;
  isAreaEmpty?: boolean;
}): ReactNode {
  const { t } = useTranslation('discover');
  const { shareText, reportCrash } = useServices();
  const invitation = t('more.invitation', {
    sport: sportName(sport, useLocale()).toLowerCase(),
    place: useMe().home?.districtLabel,
  });

  return (
    <>
      <WiderRadiusRows sport={sport} isAreaEmpty={isAreaEmpty} />
      <RowGroup>
        <JoinAlertRow sport={sport} />
        <LinkRow
          icon="share-social"
          tone="sky"
          title={t('more.invite')}
          help={t('more.inviteHelp')}
          onPress={() => void shareText(invitation).catch(reportCrash)}
        />
      </RowGroup>
    </>
  );
}
