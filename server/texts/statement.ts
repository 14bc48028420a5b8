/** A statement as CSV, in the dialect that a spreadsheet in the reader's language opens. */
import type { Held } from '@tamis/shared/api/endpoint';
import type { transaction } from '@tamis/shared/api/money';
import type { Reader } from '@tamis/shared/constants/locales';
import { sportName } from '@tamis/shared/utils/sports';
import { stringify } from 'csv-stringify/sync';
import { DateTime } from 'luxon';

type Line = Held<typeof transaction>;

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
function counts({ type, status }: Line): boolean {
  return status === 'succeeded' || (status === 'pending' && type !== 'charge');
}

export function writeStatement(lines: Line[], { locale, timeZone }: Reader): string {
  const { delimiter, decimalMark, columns, types, done, pending } = DIALECTS[locale];
  const day = (at: Date): string =>
    DateTime.fromJSDate(at, { zone: timeZone }).toFormat('yyyy-MM-dd');
  const euros = (cents: number): string => (cents / 100).toFixed(2).replace('.', decimalMark);

  const rows = lines
    .filter(counts)
    .map((line) => [
      day(line.at),
      types[line.type],
      line.status === 'pending' ? pending : done,
      ...AMOUNT_COLUMNS.map((column) =>
        column.includes(line.type) ? euros(line.amountCents) : '',
      ),
      sportName(line.sport, locale),
      line.partner.displayName,
      day(line.startAt),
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
