/** Computes a page of a thread from its sequence numbers, which have no gaps. */

const BACKWARD_PAGE_SIZE = 50;
/** Larger, so that a client catches up in few round trips. */
const FORWARD_PAGE_SIZE = 200;

/** Both bounds are exclusive. */
export interface SeqBounds {
  after?: number;
  before?: number;
}

interface MessagePage {
  range: { after: number; upTo: number };
  /** Null on the last page. */
  nextBounds: SeqBounds | null;
}

/** Pages forward from `after` if it is set, and otherwise backward from the last message. */
export function getMessagePage({ after, before }: SeqBounds, lastSeq: number): MessagePage {
  const end = Math.min(lastSeq, (before ?? Infinity) - 1);
  if (after === undefined) {
    const start = end - BACKWARD_PAGE_SIZE;
    return {
      range: { after: start, upTo: end },
      nextBounds: start > 0 ? { before: start + 1 } : null,
    };
  }
  const upTo = Math.min(end, after + FORWARD_PAGE_SIZE);
  return { range: { after, upTo }, nextBounds: upTo < end ? { after: upTo, before } : null };
}
