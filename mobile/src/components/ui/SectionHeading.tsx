/** The title of a part of a screen. */
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { Row } from './Flex';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  right?: ReactNode;
}

export function SectionHeading({ icon, title, right }: Props): ReactNode {
  return (
    <Row wrap justify="space-between" style={styles.row}>
      <Row style={styles.heading}>
        <IconTile icon={icon} size={32} square />
        <Text variant="heading" role="heading" style={styles.title}>
          {title}
        </Text>
      </Row>
      {right}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: space.sm, rowGap: 0 },
  heading: { maxWidth: '100%' },
  title: { flexShrink: 1 },
});
