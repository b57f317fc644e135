import { unparse } from 'papaparse';

import { formatSeoulTime, getSeoulIsoDate } from './dates';
import type { SettlementEntry } from './settlement';

const CSV_COLUMNS = [
  'date',
  'kind',
  'orderNumber',
  'item',
  'buyer',
  'gross',
  'commission',
  'refunds',
  'net',
] as const;

type CsvLabel = (typeof CSV_COLUMNS)[number] | SettlementEntry['kind'];
export type GetCsvLabel = (label: CsvLabel) => string;

/** Without it, Excel reads the file in the system's code page instead of UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

/** The default pattern of `escapeFormulae` misses a formula that contains a line break. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;
/** Text that a spreadsheet would convert, such as `0012`, `1/2`, `50%`, `1:1` and `TRUE`. */
const VALUE_PATTERN = /^([\d\s.,/%()$₩-]+|\d+E\d+|\d+(:\d+)+|TRUE|FALSE)$/;
const NON_LITERAL_TEXT_PATTERN = new RegExp(
  `${FORMULA_PATTERN.source}|${VALUE_PATTERN.source}`,
  'i',
);

function formatLines(rows: (string | number | null)[][]): string {
  const options = { escapeFormulae: NON_LITERAL_TEXT_PATTERN };
  return rows.length === 0 ? '' : `${unparse(rows, options)}\r\n`;
}

export function formatCsvHeader(getLabel: GetCsvLabel): string {
  return BYTE_ORDER_MARK + formatLines([CSV_COLUMNS.map((column) => getLabel(column))]);
}

/** Each amount column adds up to the same field of the period's settlement. */
export function formatCsvRows(entries: SettlementEntry[], getLabel: GetCsvLabel): string {
  const kindLabels = { sale: getLabel('sale'), refund: getLabel('refund') };
  return formatLines(
    entries.map((entry) => [
      `${getSeoulIsoDate(entry.createdAt)} ${formatSeoulTime(entry.createdAt)}`,
      kindLabels[entry.kind],
      entry.orderId,
      entry.productTitle,
      entry.buyerName,
      entry.grossKrw,
      entry.commissionKrw,
      entry.refundsKrw,
      entry.netKrw,
    ]),
  );
}
