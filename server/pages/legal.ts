/** The pages of legal/, with the company's details filled in from the settings. */
import { readFile } from 'node:fs/promises';
import type { LegalPage } from '@tamis/shared/constants/legalPages';
import type { Locale } from '@tamis/shared/constants/locales';
import escapeHtml from 'escape-html';
import { marked } from 'marked';
import { resolveServerPath } from '../paths';
import type { Config } from '../services/context';
import { renderPage } from './layout';

export async function legalPage(
  company: Config['company'],
  page: LegalPage,
  locale: Locale,
): Promise<string> {
  const source = await readFile(resolveServerPath(`../legal/${page}.${locale}.md`), 'utf8');
  const [heading = '', ...lines] = source.split('\n');
  const markup = marked
    .parse(lines.join('\n'), { async: false })
    .replace(/\{(\w+)\}/g, (_, detail: keyof typeof company) => escapeHtml(company[detail]));
  return renderPage(locale, heading.replace('# ', ''), { markup });
}
