/** The list's players as clustered pins, with a card for the one that is tapped. */
import type { Candidate } from '@tamis/shared/api/search';
import { levelName } from '@tamis/shared/utils/sports';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { Suspense, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { radius, space, themedStyles } from '../../constants/theme';
import { useServices } from '../../contexts/RuntimeContext';
import { useLocale } from '../../hooks/useLocale';
import type { Disc, MapPin } from '../../services/map';
import { cluster, spanOf, viewOver, type Cluster } from '../../utils/mapGeometry';
import { uniqueBy } from '../../utils/uniqueBy';
import { Chip, Column, IconButton, Outdated, Pill, Row } from '../ui';
import { PausedNotice } from './PausedNotice';
import { PinCard } from './PinCard';
import { PinFace } from './PinFace';

/** In points. */
const PIN_SPACING = 54;
/** The map reads this many players by itself, and more when asked. */
const FIRST_PLAYERS = 100;

interface Props {
  area: Disc;
  query: UseInfiniteQueryResult<Candidate[]>;
}

const pinOf = ({ pin }: Candidate): Candidate['pin'] => pin;

export function PlayerMap({ area, query }: Props): ReactNode {
  const { t } = useTranslation('discover');
  const styles = useStyles();
  const locale = useLocale();
  const { PinMap } = useServices();
  const { width } = useWindowDimensions();
  const [focus, setFocus] = useState(area);
  const [scale, setScale] = useState(spanOf(area).lng / width);
  const [tapped, setTapped] = useState<{ ids: string[]; shownId: string }>();
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const players = uniqueBy(data ?? [], ({ id }) => id);

  const wantsMore = hasNextPage && !isFetching && !isError && players.length < FIRST_PLAYERS;
  useEffect(() => {
    if (wantsMore) void fetchNextPage();
  }, [wantsMore, players.length, fetchNextPage]);

  const group = players.filter(({ id }) => tapped?.ids.includes(id));
  const shown = group.find(({ id }) => id === tapped?.shownId) ?? group[0];

  function open(members: Cluster<Candidate>): void {
    setTapped({ ids: members.map(({ id }) => id), shownId: members[0].id });
    const canSplit = cluster(members, pinOf, 0).length > 1;
    if (canSplit) setFocus(viewOver(members[0].pin, members.map(pinOf)));
  }

  function recentre(): void {
    setTapped(undefined);
    setFocus({ ...area });
  }

  const pins = cluster(players, pinOf, PIN_SPACING * scale).map((members): MapPin => {
    const [{ id, pin, displayName, level, districtLabel }] = members;
    return {
      key: id,
      point: pin,
      label:
        members.length > 1
          ? t('map.cluster', { players: members.length, place: districtLabel })
          : `${displayName}, ${levelName(level.label, locale)}`,
      face: <PinFace players={members} selected={members.some((member) => member === shown)} />,
      onPress: () => open(members),
    };
  });

  return (
    <View style={styles.frame}>
      <Suspense>
        <PinMap
          area={area}
          focus={focus}
          pins={pins}
          onScale={setScale}
          onPressAway={() => setTapped(undefined)}
        />
      </Suspense>
      <Column style={styles.over}>
        <PausedNotice />
        <Outdated query={query} />
        <Row justify="space-between" style={styles.over}>
          {hasNextPage && players.length >= FIRST_PLAYERS ? (
            <Chip
              role="button"
              label={t('map.more', { players: players.length })}
              disabled={isFetching}
              onPress={() => void fetchNextPage()}
            />
          ) : (
            <View style={styles.raised}>
              <Pill icon="people" label={t('map.players', { count: players.length })} />
            </View>
          )}
          <View style={styles.raised}>
            <IconButton icon="locate" label={t('map.recentre')} onPress={recentre} />
          </View>
        </Row>
      </Column>
      {tapped && shown ? (
        <PinCard
          group={group}
          shown={shown}
          onShow={({ id }) => setTapped({ ...tapped, shownId: id })}
        />
      ) : (
        <Row justify="center" style={styles.over}>
          <Pill icon="shield-checkmark-outline" label={t('map.approximate')} />
        </Row>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    flex: 1,
    justifyContent: 'space-between',
    marginTop: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.ms,
    backgroundColor: colors.soft,
    overflow: 'hidden',
  },
  over: { pointerEvents: 'box-none' },
  raised: {
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.16)',
  },
}));
