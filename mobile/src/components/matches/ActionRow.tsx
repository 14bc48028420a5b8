/** Buttons that share a line, and wrap when their labels need the room. */
import type { Match } from '@tamis/shared/api/matches';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { Row, type ButtonProps } from '../ui';

export interface ActionProps {
  match: Match;
  /** For a card, rather than the foot of a screen. */
  small?: boolean;
}

export function ActionRow({
  small,
  children,
}: {
  small?: boolean;
  children: ReactNode;
}): ReactNode {
  return (
    <Row wrap style={{ rowGap: small ? 0 : space.sm }}>
      {children}
    </Row>
  );
}

export function inRow(small?: boolean): Pick<ButtonProps, 'small' | 'style'> {
  return { small, style: styles.button };
}

const styles = StyleSheet.create({ button: { flexGrow: 1, maxWidth: '100%' } });
