/** Validates the length of a text field the way the server does, with the server's message. */
import { generalProblems } from '@tamis/shared/problems/general';
import { wordProblem } from '@tamis/shared/problems/problem';
import { characterCount, tidyText } from '@tamis/shared/utils/text';
import { useLocale } from './useLocale';

/** Returns null if `text`, once normalized, has at most `maxLength` code points. */
export function useTextLengthError(text: string, maxLength: number): string | null {
  const locale = useLocale();
  if (characterCount(tidyText(text)) <= maxLength) return null;
  return wordProblem(generalProblems.text_too_long, locale, { max: maxLength });
}
