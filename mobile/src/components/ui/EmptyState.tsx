/** Says that there is nothing to show, and what to do next. */
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, type Tone } from '../../constants/theme';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Column } from './Flex';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  /** Uses a smaller icon and title, for a title that is a whole sentence. */
  compact?: boolean;
  title: string;
  help?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  compact,
  title,
  help,
  action,
  children,
}: Props): ReactNode {
  return (
    <Card style={[styles.card, compact && styles.compact]}>
      <Column align="center">
        <IconTile icon={icon} tone={tone} size={compact ? 56 : 88} />
        <Text variant={compact ? 'name' : 'title'} role="heading" center style={styles.title}>
          {title}
        </Text>
        {help !== undefined && (
          <Text color="muted" center>
            {help}
          </Text>
        )}
      </Column>
      {action && <Button {...action} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    paddingVertical: space.xl,
    paddingHorizontal: space.lg,
    borderRadius: radius.xl,
  },
  compact: { gap: space.sm, paddingVertical: space.md },
  title: { marginTop: space.sm },
});
