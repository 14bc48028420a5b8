/** An action shown by its icon alone. */
import type { ReactNode } from 'react';
import type { ColorName } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, disabled }: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={{ alignItems: 'center' }}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}
