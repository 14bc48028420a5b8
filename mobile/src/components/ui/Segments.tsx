/** Switches between the views of one screen. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../constants/theme';
import { Count } from './Count';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  options: { value: Value; label: string; icon?: IconName; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string>({
  options,
  value: current,
  onChange,
}: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="tablist" gap="none" align="stretch" style={styles.bar}>
      {options.map(({ value, label, icon, count = 0 }) => {
        const ink = value === current ? 'brand' : 'muted';
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={value === current}
            aria-label={count ? t('tabs.waiting', { tab: label, count }) : label}
            onPress={() => onChange(value)}
            style={styles.segment}
          >
            <Row justify="center" gap="xs" wrap>
              {icon && <Icon name={icon} size={16} color={ink} />}
              <Text variant="tag" color={ink} center>
                {label}
              </Text>
              <Count value={count} />
            </Row>
            {value === current && <View style={styles.underline} />}
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.faintLine,
    backgroundColor: colors.card,
  },
  segment: { flexGrow: 1, flexShrink: 1, padding: space.xs },
  underline: {
    position: 'absolute',
    bottom: 0,
    left: space.md,
    right: space.md,
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.brand,
  },
}));
