/** The error that the caller is meant to read: it becomes `{code, message}`. */
import type { Locale } from '@tamis/shared/constants/locales';
import { problems, type ProblemCode } from '@tamis/shared/problems';
import { wordProblem, type ProblemValues } from '@tamis/shared/problems/problem';

export class Refusal extends Error {
  constructor(
    readonly code: ProblemCode,
    readonly values?: ProblemValues,
    /** The input at fault, for a form to show the message beside it. */
    readonly field?: string,
  ) {
    super(code);
  }

  get status(): number {
    return problems[this.code].status;
  }

  explain(locale: Locale): { code: ProblemCode; message: string; field?: string } {
    const { code, values, field } = this;
    return { code, message: wordProblem(problems[code], locale, values), field };
  }
}
