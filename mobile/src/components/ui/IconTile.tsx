/** An icon on a tinted disc or rounded square. */
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { tones, useColors, type Tone } from '../../constants/theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
  square?: boolean;
}

export function IconTile({ icon, tone = 'brand', size = 36, square }: Props): ReactNode {
  const { ink, fill } = tones[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / (square ? 3 : 2),
        backgroundColor: useColors()[fill],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={ink} />
    </View>
  );
}
