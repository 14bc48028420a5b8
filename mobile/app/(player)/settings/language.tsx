/** Choosing the app's language. */
import { LOCALES } from '@tamis/shared/constants/locales';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow, RowGroup, Screen, Text } from '../../../src/components/ui';
import { useStore } from '../../../src/hooks/useStore';
import { chooseLanguage, languageChoice } from '../../../src/i18n/language';

export { ErrorBoundary } from '../../../src/components/shell/ErrorBoundary';

export default function LanguageScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const chosen = useStore(languageChoice);
  return (
    <Screen back title={t('language')}>
      <Text color="muted">{t('languageLead')}</Text>
      <RowGroup>
        {(['device', ...LOCALES] as const).map((choice) => (
          <ChoiceRow
            key={choice}
            title={t(`languages.${choice}`)}
            selected={choice === chosen}
            onPress={() => void chooseLanguage(choice)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
