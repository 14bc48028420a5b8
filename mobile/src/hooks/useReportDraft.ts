/** A report being written. It outlives its sheet, so that closing the sheet loses nothing. */
import {
  MAX_REPORT_NOTE_LENGTH,
  URGENT_REASONS,
  type ReportReason,
} from '@tamis/shared/constants/reports';
import { generalProblems } from '@tamis/shared/problems/general';
import { wordProblem } from '@tamis/shared/problems/problem';
import { characterCount, tidyText } from '@tamis/shared/utils/text';
import { useState } from 'react';
import { useLocale } from './useReader';

interface Complaint {
  reason: ReportReason;
  note: string;
  block: boolean;
}

export interface ReportDraft extends Omit<Complaint, 'reason'> {
  reason?: ReportReason;
  reasonMissing: boolean;
  noteError: string | null;
  change: (changes: Partial<Complaint>) => void;
  /** Calls `send` if the draft is fit to send, and otherwise shows what it lacks. */
  submit: (send: (complaint: Complaint) => void) => void;
  clear: () => void;
}

export function useReportDraft(): ReportDraft {
  const locale = useLocale();
  const [entered, setEntered] = useState<Partial<Complaint> & { submitted?: boolean }>({});
  const { reason, note = '', submitted = false } = entered;
  const block = entered.block ?? (reason !== undefined && URGENT_REASONS.includes(reason));
  const noteError =
    characterCount(tidyText(note)) > MAX_REPORT_NOTE_LENGTH
      ? wordProblem(generalProblems.text_too_long, locale, { max: MAX_REPORT_NOTE_LENGTH })
      : null;

  return {
    reason,
    note,
    block,
    noteError,
    reasonMissing: submitted && !reason,
    change: (changes) => setEntered((before) => ({ ...before, ...changes })),
    submit(send) {
      setEntered((before) => ({ ...before, submitted: true }));
      if (reason && !noteError) send({ reason, note, block });
    },
    clear: () => setEntered({}),
  };
}
