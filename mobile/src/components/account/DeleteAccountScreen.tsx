/** Says what deleting an account does, and what stands in its way. Suspended users reach it too. */
import { accountProblems } from '@tamis/shared/problems/account';
import { wordProblem } from '@tamis/shared/problems/problem';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/hooks';
import { useMe } from '../../contexts/MeContext';
import { useLocale } from '../../hooks/useLocale';
import { InfoRow, Loaded, Notice, RowGroup, Screen, type ButtonProps } from '../ui';
import { DeleteAccountButton } from './DeleteAccountButton';
import { DeletionWarnings } from './DeletionWarnings';
import { ExportRow } from './ExportRow';

const EFFECTS = [
  ['erased', 'person-remove'],
  ['cancelled', 'close-circle'],
  ['kept', 'receipt'],
] as const;

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation('account');
  const locale = useLocale();
  const { suspended } = useMe();
  // Dropped on leaving, since an old answer could leave out a warning.
  const query = useApiQuery('GET /me/deletion', {}, { gcTime: 0 });

  const linkTo = (tab: string, label: string): ButtonProps | undefined =>
    suspended ? undefined : { label, onPress: () => router.dismissTo(tab) };

  return (
    <Screen
      back
      title={t('deletion.title')}
      footer={query.data && <DeleteAccountButton outlook={query.data} />}
    >
      <Loaded query={query}>
        {(outlook) => (
          <>
            {outlook.blocked && (
              <Notice
                tone="danger"
                icon="calendar"
                title={t('deletion.blockedTitle')}
                text={wordProblem(accountProblems.deletion_blocked, locale)}
                action={linkTo('/matches', t('deletion.seeMatches'))}
              />
            )}
            <DeletionWarnings
              outlook={outlook}
              payoutAction={linkTo('/wallet', t('deletion.openWallet'))}
            />
            <RowGroup label={t('deletion.effects')}>
              {EFFECTS.map(([effect, icon]) => (
                <InfoRow
                  key={effect}
                  icon={icon}
                  tone="neutral"
                  title={t(`deletion.${effect}.title`)}
                  help={t(`deletion.${effect}.help`)}
                />
              ))}
            </RowGroup>
            <RowGroup>
              <ExportRow />
            </RowGroup>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
