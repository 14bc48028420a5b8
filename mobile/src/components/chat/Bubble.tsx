/** One text: the player's on the right, the partner's on the left. */
import type { ReactNode } from 'react';
import { radius, space, themedStyles } from '../../constants/theme';
import { Icon, Row, Text, type IconName } from '../ui';

interface Props {
  body: string;
  /** Its time, or where it stands while it has none. */
  note: string;
  icon?: IconName;
  look: 'mine' | 'theirs' | 'waiting' | 'failed' | 'erased';
  /** Who wrote it, for a screen reader, which cannot tell by the side. */
  author: string;
}

const INKS = {
  mine: ['onBrand', 'onBrand'],
  theirs: ['text', 'muted'],
  waiting: ['text', 'second'],
  failed: ['text', 'danger'],
  erased: ['muted', 'muted'],
} as const;

export function Bubble({ body, note, icon, look, author }: Props): ReactNode {
  const styles = useStyles();
  const [ink, noteInk] = INKS[look];
  const side = look === 'theirs' || look === 'erased' ? styles.left : styles.right;

  return (
    <Row
      wrap
      accessible
      role="article"
      aria-label={`${author}, ${body}, ${note}`}
      align="flex-end"
      style={[styles.bubble, side, styles[look]]}
    >
      <Text variant="lead" color={ink} selectable style={styles.body}>
        {body}
      </Text>
      <Row gap="xs" style={styles.note}>
        <Text variant="micro" weight="medium" color={noteInk}>
          {note}
        </Text>
        {icon && <Icon name={icon} size={12} color={noteInk} />}
      </Row>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  bubble: {
    maxWidth: '80%',
    rowGap: 0,
    paddingHorizontal: space.ms,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
  },
  left: { alignSelf: 'flex-start', borderBottomLeftRadius: 4 },
  right: { alignSelf: 'flex-end', borderBottomRightRadius: 4 },
  mine: { backgroundColor: colors.brand },
  theirs: { backgroundColor: colors.soft },
  waiting: { backgroundColor: colors.softStrong },
  failed: { backgroundColor: colors.dangerFill },
  erased: { borderWidth: 1, borderColor: colors.line },
  body: { flexShrink: 1, minWidth: 0 },
  note: { marginLeft: 'auto' },
}));
