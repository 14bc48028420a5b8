/** Text as people type it. */

const CONTROLS_BUT_LINE_BREAKS = /[^\P{Cc}\n\t]/gu;

/** One spelling for text that looks the same: composed accents, plain line breaks, no margins. */
export function tidyText(typed: string): string {
  return typed.replace(CONTROLS_BUT_LINE_BREAKS, '').normalize('NFC').trim();
}

export function tidyLine(typed: string): string {
  return tidyText(typed).replace(/\s+/g, ' ');
}

/** Counts code points, as PostgreSQL does, so that an emoji is one character and not two. */
export function characterCount(text: string): number {
  return Array.from(text).length;
}

/** False for NUL and for half of a surrogate pair, which UTF-8 text cannot hold. */
export function isStorable(text: string): boolean {
  return !text.includes('\0') && !/\p{Cs}/u.test(text);
}
