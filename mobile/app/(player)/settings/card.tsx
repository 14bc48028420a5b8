/** The saved card. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../../src/api/hooks';
import { SavedCardPanel } from '../../../src/components/payment/SavedCardPanel';
import { Loaded, Screen } from '../../../src/components/ui';

export { ErrorBoundary } from '../../../src/components/shell/ErrorBoundary';

export default function SavedCardScreen(): ReactNode {
  const { t } = useTranslation('payment');
  const saved = useApiQuery('GET /me/card', {});
  return (
    <Screen title={t('saved.title')} back>
      <Loaded query={saved}>{(data) => <SavedCardPanel {...data} />}</Loaded>
    </Screen>
  );
}
