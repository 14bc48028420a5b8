/** The pages that anyone can read before signing in. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, space } from '../../constants/theme';
import { useLegalPages } from '../../hooks/useLegalPages';
import { Row, Text, Touchable } from '../ui';

const PAGES = ['terms', 'privacy', 'support'] as const;

export function LegalLinks(): ReactNode {
  const { t } = useTranslation('signIn');
  const { openLegalPage } = useLegalPages();
  return (
    <Row gap="none" justify="center" wrap style={styles.links}>
      {PAGES.map((page) => (
        <Touchable key={page} role="link" onPress={() => openLegalPage(page)} style={styles.link}>
          <Text variant="tag" color="white" center>
            {t(`legal.${page}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: {
    alignSelf: 'center',
    paddingHorizontal: space.ms,
    borderRadius: radius.pill,
    // The foot of the gradient is too light for white words.
    backgroundColor: 'rgba(2, 32, 24, 0.35)',
  },
  link: { paddingHorizontal: space.sm },
});
