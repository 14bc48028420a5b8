/** One short fact beside its icon. */
import type { ReactNode } from 'react';
import { Column, IconTile, Row, Text, type IconName } from '../ui';

export function IconBullet({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row gap="ms">
      <IconTile icon={icon} />
      <Column grow>
        <Text color="second">{text}</Text>
      </Column>
    </Row>
  );
}
