/** A statement as CSV, in the dialect that a spreadsheet in the reader's language opens. */
import type { Held } from '@tamis/shared/api/endpoint';
import type { transaction } from '@tamis/shared/api/money';
import type { Locale } from '@tamis/shared/constants/locales';
import { sportName } from '@tamis/shared/utils/sports';
import { stringify } from 'csv-stringify/sync';

type Line = Held<typeof transaction>;

export interface StatementRow extends Pick<
  Line,
  'matchId' | 'type' | 'status' | 'amountCents' | 'sport'
> {
  partnerName: string | null;
  /** Both dates are `YYYY-MM-DD` in the player's time zone. */
  date: string;
  matchDate: string;
}

const DIALECTS = {
  en: {
    delimiter: ',',
    decimalMark: '.',
    columns: [
      'Date',
      'Type',
      'Status',
      'Received (€)',
      'Paid (€)',
      'Commission (€)',
      'Sport',
      'Partner',
      'Match date',
      'Reference',
    ],
    types: { charge: 'Payment', payout: 'Payout', refund: 'Refund', commission: 'Commission' },
    done: 'Done',
    pending: 'Pending',
  },
  fr: {
    delimiter: ';',
    decimalMark: ',',
    columns: [
      'Date',
      'Type',
      'Statut',
      'Reçu (€)',
      'Payé (€)',
      'Commission (€)',
      'Sport',
      'Partenaire',
      'Date du match',
      'Référence',
    ],
    types: {
      charge: 'Paiement',
      payout: 'Versement',
      refund: 'Remboursement',
      commission: 'Commission',
    },
    done: 'Effectué',
    pending: 'En attente',
  },
};

/** A column for each direction keeps minus signs, which look like formulas, out of the file. */
const AMOUNT_COLUMNS: Line['type'][][] = [['payout', 'refund'], ['charge'], ['commission']];

/** A hold is no payment until it is captured. */
function counts({ type, status }: StatementRow): boolean {
  return status === 'succeeded' || (status === 'pending' && type !== 'charge');
}

export function writeStatement(lines: StatementRow[], locale: Locale): string {
  const { delimiter, decimalMark, columns, types, done, pending } = DIALECTS[locale];
  const euros = (cents: number): string => (cents / 100).toFixed(2).replace('.', decimalMark);

  const rows = lines
    .filter(counts)
    .map((line) => [
      line.date,
      types[line.type],
      line.status === 'pending' ? pending : done,
      ...AMOUNT_COLUMNS.map((column) =>
        column.includes(line.type) ? euros(line.amountCents) : '',
      ),
      sportName(line.sport, locale),
      line.partnerName,
      line.matchDate,
      line.matchId,
    ]);
  return stringify([columns, ...rows], {
    bom: true,
    delimiter,
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_match: /[,;]/,
  });
}
