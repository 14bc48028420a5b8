/** A stack of screens that draw their own headers. */
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useColors } from '../../constants/theme';

export function ScreenStack({ children }: { children?: ReactNode }): ReactNode {
  const contentStyle = { backgroundColor: useColors().page };
  return <Stack screenOptions={{ headerShown: false, contentStyle }}>{children}</Stack>;
}
