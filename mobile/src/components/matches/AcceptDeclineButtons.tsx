/** The two answers to a challenge or to a change request, under the error of the latest one. */
import type { ReactNode } from 'react';
import type { CommandState } from '../../hooks/useMatchCommand';
import { Button, ErrorNotice } from '../ui';
import { ActionRow, inRow } from './ActionRow';

interface Answer {
  label: string;
  command: CommandState;
  onPress: () => void;
}

interface Props {
  /** Omitted for the author of a request, who can only withdraw it. */
  accept?: Answer;
  decline: Answer;
  small?: boolean;
}

export function AcceptDeclineButtons({ accept, decline, small }: Props): ReactNode {
  /** Clears the earlier failure, whose Retry would otherwise send the opposite answer. */
  function sendAnswer(answer: Answer): void {
    accept?.command.reset();
    decline.command.reset();
    answer.onPress();
  }

  return (
    <>
      {accept && <ErrorNotice {...accept.command.failure} />}
      <ErrorNotice {...decline.command.failure} />
      <ActionRow small={small}>
        <Button
          {...inRow(small)}
          writes
          variant="soft"
          label={decline.label}
          busy={decline.command.busy}
          disabled={accept?.command.busy}
          onPress={() => sendAnswer(decline)}
        />
        {accept && (
          <Button
            {...inRow(small)}
            writes
            label={accept.label}
            busy={accept.command.busy}
            disabled={decline.command.busy}
            onPress={() => sendAnswer(accept)}
          />
        )}
      </ActionRow>
    </>
  );
}
