/** Grouped rows, as in settings and menus. */
import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles, type Tone } from '../../constants/theme';
import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  help?: string;
  icon?: IconName;
  tone?: Tone;
  disabled?: boolean;
}

export function RowGroup({ label, children }: { label?: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Column>
      {label !== undefined && (
        <Text variant="eyebrow" color="muted" role="heading" style={styles.label}>
          {label}
        </Text>
      )}
      <View style={styles.group}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </View>
    </Column>
  );
}

/** A row that is not itself a control, with anything at its end. */
export function InfoRow({
  title,
  help,
  icon,
  tone,
  children,
}: RowProps & { children?: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="ms" wrap justify="flex-end" style={styles.row}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Column gap="none" grow style={styles.texts}>
        <Text variant="name" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {help !== undefined && (
          <Text variant="caption" color="muted">
            {help}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

export function LinkRow({ onPress, ...row }: RowProps & { onPress: () => void }): ReactNode {
  return (
    <Touchable disabled={row.disabled} onPress={() => onPress()}>
      <InfoRow {...row}>
        <Icon name="chevron-forward" size={18} color="muted" />
      </InfoRow>
    </Touchable>
  );
}

export function ChoiceRow({
  selected,
  onPress,
  ...row
}: RowProps & { selected: boolean; onPress: () => void }): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      disabled={row.disabled}
      onPress={() => onPress()}
    >
      <InfoRow {...row}>
        <Icon
          name={selected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={selected ? 'brand' : 'muted'}
        />
      </InfoRow>
    </Touchable>
  );
}

/** The whole row is the switch, which makes it one large target with one label. */
export function SwitchRow({
  value,
  onChange,
  ...row
}: RowProps & { value: boolean; onChange: (value: boolean) => void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={row.disabled}
      onPress={() => onChange(!value)}
    >
      <InfoRow {...row}>
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      </InfoRow>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  label: { marginTop: space.sm, marginLeft: space.xs },
  group: {
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.faintLine,
    backgroundColor: colors.card,
  },
  divider: { height: 1, marginLeft: space.md, backgroundColor: colors.faintLine },
  // A trailing control wraps to a second line before the texts get narrower than this.
  texts: { minWidth: '36%' },
  row: {
    minHeight: 56,
    alignContent: 'center',
    rowGap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.ms,
  },
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.muted },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.brand },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.card },
}));
