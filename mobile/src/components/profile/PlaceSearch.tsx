/** A field for a town or postcode, over the places that fit it. */
import type { Place } from '@tamis/shared/api/places';
import { MAX_PLACE_LENGTH } from '@tamis/shared/utils/profile';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useColors } from '../../constants/theme';
import { usePlaceSearch } from '../../hooks/profile/usePlaceSearch';
import { Card, ErrorNotice, Field, LinkRow, RowGroup, Text } from '../ui';

const SHOWN = 6;

interface Props {
  typed: string;
  /** Why the step could not go on with this text. */
  refusal?: string;
  onType: (typed: string) => void;
  onPick: (place: Place) => void;
  /** Other ways to answer, shown until something is typed. */
  children: ReactNode;
}

export function PlaceSearch({ typed, refusal, onType, onPick, children }: Props): ReactNode {
  const { t } = useTranslation(['profile', 'common']);
  const { brand } = useColors();
  const { found, error, current, retry } = usePlaceSearch(typed);
  const places = found ? [found, ...found.alternatives] : [];
  const blank = typed.trim() === '';

  return (
    <>
      <Card>
        <Field
          label={t('area.search')}
          placeholder={t('area.example')}
          error={refusal ?? (error?.refused ? error.message : null)}
          value={typed}
          onChangeText={onType}
          onSubmitEditing={() => found && current && !found.ambiguous && onPick(found)}
          maxLength={MAX_PLACE_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="search"
        />
        {blank && children}
      </Card>
      {!blank && !found && !error && (
        <ActivityIndicator aria-label={t('common:loading')} color={brand} />
      )}
      {!error?.refused && <ErrorNotice error={error} onRetry={retry} />}
      {found && (
        <RowGroup label={found.ambiguous ? t('area.which') : undefined}>
          {places.slice(0, SHOWN).map((place, rank) => (
            <LinkRow
              key={rank}
              icon="location"
              title={place.districtLabel}
              help={place.region}
              onPress={() => onPick(place)}
            />
          ))}
        </RowGroup>
      )}
      {places.length > SHOWN && (
        <Text variant="caption" color="muted" center>
          {t('area.more')}
        </Text>
      )}
    </>
  );
}
