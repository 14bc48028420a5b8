/** A report being written. It outlives its sheet, so that closing the sheet loses nothing. */
import {
  MAX_REPORT_NOTE_LENGTH,
  URGENT_REASONS,
  type ReportReason,
} from '@tamis/shared/constants/reports';
import { useState } from 'react';
import { useTextLengthError } from './useTextLengthError';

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
  const [entered, setEntered] = useState<Partial<Complaint> & { submitted?: boolean }>({});
  const { reason, note = '', submitted = false } = entered;
  const block = entered.block ?? (reason !== undefined && URGENT_REASONS.includes(reason));
  const noteError = useTextLengthError(note, MAX_REPORT_NOTE_LENGTH);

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
