/** HTML in which everything interpolated stays text, unless it is itself `Html`. */
import escapeHtml from 'escape-html';

export interface Html {
  readonly markup: string;
}

type Piece = Html | string | number | false | undefined | Piece[];

function render(piece: Piece): string {
  if (piece === false || piece === undefined) return '';
  if (Array.isArray(piece)) return piece.map(render).join('');
  return typeof piece === 'object' ? piece.markup : escapeHtml(String(piece));
}

export function html(parts: TemplateStringsArray, ...pieces: Piece[]): Html {
  return { markup: parts.map((part, index) => part + render(pieces[index])).join('') };
}
