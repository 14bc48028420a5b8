/** The frame of every page that the server shows in a browser. */
import type { Locale } from '@tamis/shared/constants/locales';
import { PALETTES, type Palette } from '@tamis/shared/constants/palette';
import { html, type Html } from './html';

function variables(palette: Palette): string {
  return Object.entries(palette)
    .map(([name, colour]) => `--${name}:${colour}`)
    .join(';');
}

const STYLE: Html = {
  markup: `<style>
    :root { color-scheme: light dark; ${variables(PALETTES.light)} }
    @media (prefers-color-scheme: dark) { :root { ${variables(PALETTES.dark)} } }
    * { box-sizing: border-box }
    body { margin: 0; background: var(--page); color: var(--text); font: 16px/1.5 Inter, system-ui, sans-serif; overflow-wrap: break-word }
    header { padding: 24px 20px 72px; background: linear-gradient(135deg, var(--bar), ${PALETTES.light.brand}); color: var(--onBar); font-size: 20px; font-weight: 700; text-align: center }
    main { width: min(100% - 32px, 680px); margin: -52px auto 16px; padding: 20px; border-radius: 22px; background: var(--card); box-shadow: 0 4px 12px var(--shadow) }
    main > :last-child { margin-bottom: 0 }
    h1 { margin: 0 0 8px; font-size: 24px; line-height: 1.25 }
    h2 { margin: 28px 0 8px; font-size: 18px; line-height: 1.3 }
    ul, ol { padding-left: 20px }
    li + li { margin-top: 8px }
    p, li { color: var(--second) }
    small { display: block; margin-top: 4px; color: var(--muted) }
    a { color: var(--brand) }
    table { width: 100%; border-collapse: collapse; font-size: 14px }
    th, td { padding: 8px 8px 8px 0; border-top: 1px solid var(--faintLine); text-align: left; vertical-align: top }
    label { display: block; margin-top: 16px; font-size: 14px; font-weight: 600 }
    input, select, button, .button { width: 100%; min-height: 48px; padding: 0 16px; font: inherit; font-size: 16px }
    input, select { margin-top: 4px; border: 1px solid var(--line); border-radius: 12px; background: var(--field); color: var(--text); font-weight: 400 }
    :focus-visible { outline: 2px solid var(--brand) }
    [aria-invalid=true] { border-color: var(--danger); outline-color: var(--danger) }
    button, .button { display: grid; place-items: center; margin-top: 16px; border: 0; border-radius: 16px; background: var(--brand); color: var(--onBrand); font-weight: 600; text-decoration: none; cursor: pointer }
    .soft { background: var(--soft); color: var(--brand) }
    .error { padding: 12px; border-radius: 12px; background: var(--dangerFill); color: var(--danger); font-size: 14px }
  </style>`,
};

export function renderPage(locale: Locale, title: string, content: Html): string {
  return html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Tamis</title>
        ${STYLE}
      </head>
      <body>
        <header>Tamis</header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`.markup;
}
