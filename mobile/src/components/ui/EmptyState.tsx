/** Says that there is nothing to show, and what to do next. */
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '../../constants/theme';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Column } from './Flex';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  help?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({ icon, title, help, action, children }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <Column align="center">
        <IconTile icon={icon} size={88} />
        <Text variant="title" role="heading" center style={styles.title}>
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
  title: { marginTop: space.sm },
});
