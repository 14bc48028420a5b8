/** The room to leave for the home bar, which is none above the tab bar or the keyboard. */
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function useKeyboardShown(): boolean {
  const [shown, setShown] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    // iOS announces the keyboard, and Android only reports it.
    const events = [
      'keyboardWillShow',
      'keyboardDidShow',
      'keyboardWillHide',
      'keyboardDidHide',
    ] as const;
    const listeners = events.map((event) =>
      Keyboard.addListener(event, () => setShown(event.endsWith('Show'))),
    );
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return shown;
}

export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const keyboardShown = useKeyboardShown();
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  return keyboardShown || aboveTabBar ? 0 : bottom;
}
