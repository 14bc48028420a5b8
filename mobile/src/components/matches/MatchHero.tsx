/** The poster of a match: when it is, and the two players face to face. */
import type { Role } from '@tamis/shared/api/fields';
import type { Match } from '@tamis/shared/api/matches';
import { levelName, sportName } from '@tamis/shared/utils/sports';
import { formatDay } from '@tamis/shared/utils/time';
import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { useMe } from '../../contexts/MeContext';
import { useLocale } from '../../hooks/useLocale';
import { useReader } from '../../hooks/useReader';
import { formatTimeRange } from '../../utils/matchTime';
import { OPPOSITE_ROLES } from '../../utils/quote';
import { Avatar, Column, Hero, Row, Text, Touchable } from '../ui';
import { MatchStatusPill } from './MatchStatusPill';

interface SideProps extends Pick<ComponentProps<typeof Avatar>, 'player'> {
  name: string;
  level: Match['myLevel'];
  role: Role;
}

function Side({ player, name, level, role }: SideProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="xs" align="center">
      <Avatar player={player} size={52} />
      <Text variant="label" color="white" center style={styles.name}>
        {name}
      </Text>
      <Text variant="caption" color="onBar" center>
        {levelName(level.label, useLocale())} · {t(`roles.${role}`)}
      </Text>
    </Column>
  );
}

export function MatchHero({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation(['matches', 'common']);
  const reader = useReader();
  const me = useMe();
  const { partner, myRole } = match;
  const partnerSide = (
    <Side
      player={partner}
      name={partner.displayName}
      level={match.partnerLevel}
      role={OPPOSITE_ROLES[myRole]}
    />
  );

  return (
    <Hero eyebrow={`${sportName(match.sport, reader.locale)} · ${match.durationMin} min`}>
      <Row justify="space-between" align="flex-start" wrap>
        <Column gap="none">
          <Text variant="headline" color="white">
            {formatDay(match.startAt, reader)}
          </Text>
          <Text variant="lead" color="onBar">
            {formatTimeRange(match, reader)}
          </Text>
        </Column>
        <MatchStatusPill match={match} />
      </Row>
      <Row gap="xs" align="flex-start" style={styles.players}>
        <Column grow>
          <Side player={me} name={t('common:you')} level={match.myLevel} role={myRole} />
        </Column>
        <Text variant="eyebrow" color="mint" style={styles.versus}>
          {t('versus')}
        </Text>
        <Column grow>
          {match.actions.includes('chat') ? (
            <Touchable onPress={() => router.navigate(`/player/${partner.id}`)}>
              {partnerSide}
            </Touchable>
          ) : (
            partnerSide
          )}
        </Column>
      </Row>
    </Hero>
  );
}

const styles = StyleSheet.create({
  players: { marginTop: space.sm, marginHorizontal: -space.sm },
  // The negative margins leave the whole width to the names under the avatars.
  versus: { marginTop: 18, marginHorizontal: -space.ms },
  name: { alignSelf: 'stretch' },
});
