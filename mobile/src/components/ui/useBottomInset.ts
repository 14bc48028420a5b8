/** The room to leave for the home bar, which is none above the tab bar or the keyboard. */
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';

export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const keyboardShown = useKeyboardVisible();
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return keyboardShown || aboveTabBar ? 0 : bottom;
}
