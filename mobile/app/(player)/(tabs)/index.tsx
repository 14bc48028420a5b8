/** Discover. */
import type { ReactNode } from 'react';
import { DiscoverHeader } from '../../../src/components/discover/DiscoverHeader';
import { DiscoverViews } from '../../../src/components/discover/DiscoverViews';
import { Screen } from '../../../src/components/ui';
import { useDiscoverChoices } from '../../../src/hooks/useDiscoverChoices';

export { ErrorBoundary } from '../../../src/components/shell/ErrorBoundary';

export default function DiscoverScreen(): ReactNode {
  const { level, view, chooseSport, chooseView } = useDiscoverChoices();
  return (
    level && (
      <Screen fixed title={<DiscoverHeader level={level} onChoose={chooseSport} />}>
        <DiscoverViews key={level.sport} mine={level} view={view} onChooseView={chooseView} />
      </Screen>
    )
  );
}
