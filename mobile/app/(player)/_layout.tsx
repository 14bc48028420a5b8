/** The screens of an onboarded player: the tabs, and whatever is pushed over them. */
import type { ReactNode } from 'react';
import { ScreenStack } from '../../src/components/shell/ScreenStack';

/** A screen opened from a link has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

export default function PlayerLayout(): ReactNode {
  return <ScreenStack />;
}
