/** "We played" or "Didn't happen". An answer that opens a dispute, or replaces one's own, is confirmed. */
import type { MatchResult } from '@tamis/shared/api/matches';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMatchCommand } from '../../hooks/useMatchCommand';
import { Button, Column, Dialog, ErrorNotice } from '../ui';
import { ActionRow, inRow, type ActionProps } from './ActionRow';
import { NoShowDialog } from './NoShowDialog';
import { RemindButton } from './RemindButton';

const RESULTS = ['not_played', 'played'] as const;

export function ResultActions({ match, small }: ActionProps): ReactNode {
  const { t } = useTranslation('matches');
  const [choice, setChoice] = useState<{ result: MatchResult; confirming: boolean }>();
  const [reporting, setReporting] = useState(false);
  const answer = useMatchCommand('POST /matches/:id/result', match, () => setChoice(undefined));
  const { myResult, partnerResult } = match;
  const question = partnerResult ? 'contradict' : 'replace';

  function choose(result: MatchResult): void {
    const confirming = result !== (myResult ?? partnerResult ?? result);
    setChoice({ result, confirming });
    if (!confirming) answer.send({ result });
  }

  return (
    <Column gap="none">
      {!choice?.confirming && <ErrorNotice {...answer.failure} />}
      {myResult ? (
        <ActionRow small>
          <Button
            {...inRow(true)}
            writes
            variant="soft"
            label={t('result.change')}
            onPress={() => choose(myResult === 'played' ? 'not_played' : 'played')}
          />
          <RemindButton {...inRow(true)} match={match} />
        </ActionRow>
      ) : (
        <ActionRow small={small}>
          {RESULTS.map((result) => (
            <Button
              key={result}
              {...inRow(small)}
              writes
              variant={result === 'played' ? 'brand' : 'soft'}
              label={t(`result.${result}`)}
              disabled={answer.busy}
              busy={answer.busy && choice?.result === result}
              onPress={() => choose(result)}
            />
          ))}
        </ActionRow>
      )}
      {match.actions.includes('no_show') && (
        <Button
          small
          writes
          variant="link"
          label={t('planChanges.noShow.title')}
          onPress={() => setReporting(true)}
        />
      )}
      {reporting && <NoShowDialog match={match} onClose={() => setReporting(false)} />}
      {choice?.confirming && (
        <Dialog
          visible
          title={t(`result.${question}.title`)}
          body={t(`result.${question}.body`, { name: match.partner.displayName })}
          error={answer.failure.error}
          confirm={{
            label: t(`result.${choice.result}`),
            writes: true,
            busy: answer.busy,
            onPress: () => answer.send({ result: choice.result }),
          }}
          onClose={() => setChoice(undefined)}
        />
      )}
    </Column>
  );
}
