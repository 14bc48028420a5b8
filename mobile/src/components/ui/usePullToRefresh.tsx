/** A refresh control that spins for the player's own pull, and not for reads in the background. */
import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from '../../constants/theme';

export function usePullToRefresh(
  refresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { brand, card } = useColors();
  const [pulled, setPulled] = useState(false);
  if (!refresh) return undefined;

  const onRefresh = (): void => {
    setPulled(true);
    void refresh().finally(() => setPulled(false));
  };
  return (
    <RefreshControl
      refreshing={pulled}
      onRefresh={onRefresh}
      tintColor={brand}
      colors={[brand]}
      progressBackgroundColor={card}
    />
  );
}
