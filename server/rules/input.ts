/** Checks input against the contract, and refuses with the first thing wrong. */
import type { NamedProblem } from '@tamis/shared/api/fields';
import type { Locale } from '@tamis/shared/constants/locales';
import { z } from 'zod';
import { Refusal } from './refusal';

const WORDINGS = { en: z.locales.en().localeError, fr: z.locales.fr().localeError };

export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  locale: Locale,
): z.output<Schema> {
  const parsed = schema.safeParse(input, { error: WORDINGS[locale] });
  if (parsed.success) return parsed.data;

  const [issue] = parsed.error.issues as [z.core.$ZodIssue];
  const field = issue.path.join('.') || 'body';
  if (issue.code === 'custom' && issue.params) {
    const { code, values } = issue.params as NamedProblem;
    throw new Refusal(code, values, field);
  }
  throw new Refusal('invalid_input', { field, cause: issue.message }, field);
}
