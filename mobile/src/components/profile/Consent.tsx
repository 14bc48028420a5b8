/** A new player's confirmation that they are an adult and accept the terms. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import type { Editor } from '../../hooks/profile/useEditor';
import type { IdentityDraft } from '../../hooks/profile/useIdentityEditor';
import { useLegalPages } from '../../hooks/useLegalPages';
import { Card, Icon, Row, Text, Touchable } from '../ui';

const BOX = 26;

export function Consent({ editor }: { editor: Editor<IdentityDraft> }): ReactNode {
  const { t } = useTranslation('profile');
  const { openLegalPage } = useLegalPages();
  const { agreed } = editor.draft;
  const missing = editor.error?.field === 'acceptTerms';
  return (
    <Card style={styles.card}>
      <Touchable
        role="checkbox"
        aria-checked={agreed}
        onPress={() => editor.edit({ agreed: !agreed })}
      >
        <Row gap="ms">
          <Icon
            name={agreed ? 'checkbox' : 'square-outline'}
            size={BOX}
            color={missing ? 'danger' : 'brand'}
          />
          <Text weight="medium" style={styles.words}>
            {t('identity.consent')}
          </Text>
        </Row>
      </Touchable>
      <Row wrap gap="none" style={styles.links}>
        {(['terms', 'privacy'] as const).map((page) => (
          <Touchable key={page} role="link" onPress={() => openLegalPage(page)}>
            <Text variant="tag" color="brand" style={styles.link}>
              {t(`identity.${page}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: space.ms, paddingBottom: 0 },
  words: { flex: 1 },
  links: { marginLeft: BOX + space.ms },
  link: { marginRight: space.lg, textDecorationLine: 'underline' },
});
