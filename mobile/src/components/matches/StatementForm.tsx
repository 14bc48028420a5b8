/** One's own side of a dispute, which can be rewritten while the dispute is open. */
import type { Match } from '@tamis/shared/api/matches';
import { MAX_MESSAGE_LENGTH } from '@tamis/shared/constants/limits';
import { generalProblems } from '@tamis/shared/problems/general';
import { wordProblem } from '@tamis/shared/problems/problem';
import { characterCount, tidyText } from '@tamis/shared/utils/text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMatchCommand } from '../../hooks/useMatchCommand';
import { useLocale } from '../../hooks/useReader';
import { Button, DiscardGuard, ErrorNotice, Field } from '../ui';

export function StatementForm({ match, saved }: { match: Match; saved: string }): ReactNode {
  const { t } = useTranslation('matches');
  const locale = useLocale();
  const [typed, setTyped] = useState<string>();
  const save = useMatchCommand('POST /matches/:id/statement', match);

  const statement = tidyText(typed ?? saved);
  const unsaved = statement !== saved && statement !== '';
  const tooLong = characterCount(statement) > MAX_MESSAGE_LENGTH;

  return (
    <>
      <Field
        multiline
        label={t('dispute.mine')}
        placeholder={t('dispute.example')}
        value={typed ?? saved}
        onChangeText={setTyped}
        help={t(saved && statement === saved ? 'dispute.saved' : 'dispute.readers')}
        error={
          tooLong
            ? wordProblem(generalProblems.text_too_long, locale, { max: MAX_MESSAGE_LENGTH })
            : null
        }
      />
      <ErrorNotice error={save.failure.error} />
      {(unsaved || !saved) && (
        <Button
          writes
          label={t(saved ? 'dispute.update' : 'dispute.send')}
          disabled={!unsaved || tooLong}
          busy={save.busy}
          onPress={() => save.send({ statement })}
        />
      )}
      <DiscardGuard unsaved={unsaved} />
    </>
  );
}
