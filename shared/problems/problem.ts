/** A reason to refuse something, worded once for forms and for the server. */
import type { Locale, Localized } from '../constants/locales';

export interface Problem extends Localized {
  status: number;
}
export type Problems = Record<string, Problem>;

/** Values for the `{name}` gaps of a problem's wording. */
export type ProblemValues = Record<string, string | number>;

export function wordProblem(problem: Problem, locale: Locale, values: ProblemValues = {}): string {
  return problem[locale].replace(/\{(\w+)\}/g, (gap, name: string) => String(values[name] ?? gap));
}
