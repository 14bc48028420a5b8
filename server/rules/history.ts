/** Pages of a thread. Its numbers have no gap, so a page is known before it is read. */

const PAGE_BACK = 50;
/** Reading forward is catching up, which wants few round trips. */
const PAGE_FORWARD = 200;

/** Neither end is included. */
export interface Bounds {
  after?: number;
  before?: number;
}

interface HistoryPage {
  stretch: { after: number; upTo: number };
  /** What the page leaves out. */
  rest: Bounds | null;
}

/** Reads forward from `after` if there is one, and otherwise back from the end. */
export function pageOfHistory({ after, before }: Bounds, lastSeq: number): HistoryPage {
  const end = Math.min(lastSeq, (before ?? Infinity) - 1);
  if (after === undefined) {
    const start = end - PAGE_BACK;
    return { stretch: { after: start, upTo: end }, rest: start > 0 ? { before: start + 1 } : null };
  }
  const upTo = Math.min(end, after + PAGE_FORWARD);
  return { stretch: { after, upTo }, rest: upTo < end ? { after: upTo, before } : null };
}
