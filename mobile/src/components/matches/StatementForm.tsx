/** One's own side of a dispute, which can be rewritten while the dispute is open. */
import type { Match } from '@tamis/shared/api/matches';
import { MAX_MESSAGE_LENGTH } from '@tamis/shared/constants/limits';
import { tidyText } from '@tamis/shared/utils/text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMatchCommand } from '../../hooks/useMatchCommand';
import { useTextLengthError } from '../../hooks/useTextLengthError';
import { Button, DiscardGuard, ErrorNotice, Field } from '../ui';

export function StatementForm({ match, saved }: { match: Match; saved: string }): ReactNode {
  const { t } = useTranslation('matches');
  const [typed, setTyped] = useState<string>();
  const save = useMatchCommand('POST /matches/:id/statement', match);

  const statement = tidyText(typed ?? saved);
  const unsaved = statement !== saved && statement !== '';
  const lengthError = useTextLengthError(statement, MAX_MESSAGE_LENGTH);

  return (
    <>
      <Field
        multiline
        label={t('dispute.mine')}
        placeholder={t('dispute.example')}
        value={typed ?? saved}
        onChangeText={setTyped}
        help={t(saved && statement === saved ? 'dispute.saved' : 'dispute.readers')}
        error={lengthError}
      />
      <ErrorNotice error={save.failure.error} />
      {(unsaved || !saved) && (
        <Button
          writes
          label={t(saved ? 'dispute.update' : 'dispute.send')}
          disabled={!unsaved || lengthError !== null}
          busy={save.busy}
          onPress={() => save.send({ statement })}
        />
      )}
      <DiscardGuard unsaved={unsaved} />
    </>
  );
}
