import { unparse } from 'papaparse';

import type { Client } from '../clients/client';
import { toCalendarDate } from '../dates/calendar-date';
import type { CalendarDate, Timestamp } from '../field-schemas';
import { getCompletedAt, getJobOutcome } from '../insights/job-outcome';
import { COST_KIND_LABELS } from '../jobs/cost-labels';
import { COST_KINDS } from '../jobs/cost-line';
import type { Job } from '../jobs/job';
import type { DecimalSeparator } from '../locale/device-locale';
import { getMinorUnitDigits } from '../money/currencies';
import { calculatePercentage, roundHalfUp, subtractAmounts } from '../money/decimal';
import { formatDecimalInput } from '../numbers/format-number';
import { calculateClientTotal } from '../pricing/estimate';
import { isQuoteExpired } from '../quote/quote-expiry';

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
const MARGIN_DECIMALS = 2;
const FORMULA_START = /^(?:\s*[=+\-@]|[\t\r])/;

const KIND_NAMES = COST_KINDS.map((kind) => COST_KIND_LABELS[kind].plural.toLowerCase());

/** In the order of `listRecordCells`. */
const RECORD_COLUMNS = [
  'Reference',
  'Title',
  'Client',
  'Contact',
  'Status',
  'Declined',
  'Expired',
  'Created',
  'Sent',
  'Valid until',
  'Deadline',
  'Completed',
  'Currency',
];

/** In the order of `listNumberCells`. */
const NUMBER_COLUMNS = [
  ...KIND_NAMES.map((name) => `Estimated ${name}`),
  'Estimated cost',
  ...KIND_NAMES.map((name) => `Actual ${name}`),
  'Actual cost',
  'Target margin %',
  'Margin %',
  'Price',
  'Tax rate %',
  'Tax',
  'Total',
  'Estimated profit',
  'Actual profit',
];

interface JobRow {
  job: Job;
  client: Pick<Client, 'name' | 'contact'>;
}

/** Papa Parse's `escapeFormulae` option would also turn a negative amount into text. */
function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

function formatDateCell(timestamp: Timestamp | null): string {
  return timestamp === null ? '' : toCalendarDate(new Date(timestamp));
}

function formatBooleanCell(value: boolean): string {
  return value ? 'yes' : 'no';
}

function listRecordCells({ job, client }: JobRow, today: CalendarDate): string[] {
  return [
    job.quoteRef,
    escapeFormula(job.title),
    escapeFormula(client.name),
    escapeFormula(client.contact),
    job.status,
    formatBooleanCell(job.declinedAt !== null),
    formatBooleanCell(isQuoteExpired(job, today)),
    formatDateCell(job.createdAt),
    formatDateCell(job.sentAt),
    job.quoteRevisions.at(-1)?.quote.validUntil ?? '',
    job.deadline ?? '',
    formatDateCell(getCompletedAt(job)),
    job.currency,
  ];
}

function listNumberCells(job: Job, decimalSeparator: DecimalSeparator): string[] {
  function formatCell(
    value: number | null,
    decimalCount = getMinorUnitDigits(job.currency),
  ): string {
    if (value === null) return '';
    return formatDecimalInput(roundHalfUp(value, decimalCount), decimalSeparator, decimalCount);
  }

  const { kinds, estimatedCost, actualCost, actualProfit, hasActuals } = getJobOutcome(job).actuals;
  const { tax, clientTotal } = calculateClientTotal(job);
  const estimatedProfit = subtractAmounts(job.chosenPrice, estimatedCost);
  return [
    ...kinds.map(({ estimate }) => formatCell(estimate)),
    formatCell(estimatedCost),
    ...kinds.map(({ actual, isRecorded }) => formatCell(isRecorded ? actual : null)),
    formatCell(hasActuals ? actualCost : null),
    formatDecimalInput(job.targetMarginPct, decimalSeparator),
    formatCell(calculatePercentage(estimatedProfit, job.chosenPrice), MARGIN_DECIMALS),
    formatCell(job.chosenPrice),
    formatDecimalInput(job.taxRatePct, decimalSeparator),
    formatCell(tax),
    formatCell(clientTotal),
    formatCell(estimatedProfit),
    formatCell(hasActuals ? actualProfit : null),
  ];
}

function formatRecords(records: string[][], decimalSeparator: DecimalSeparator): string {
  if (records.length === 0) return '';
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  return unparse(records, { delimiter, newline: LINE_END }) + LINE_END;
}

/** Returns the start of the file: the byte order mark and the header line. */
export function formatCsvHeader(decimalSeparator: DecimalSeparator): string {
  return (
    BYTE_ORDER_MARK + formatRecords([[...RECORD_COLUMNS, ...NUMBER_COLUMNS]], decimalSeparator)
  );
}

/** Returns one terminated record per job, so that batches can be appended to the header. */
export function formatCsvRows(
  rows: readonly JobRow[],
  { decimalSeparator, today }: { decimalSeparator: DecimalSeparator; today: CalendarDate },
): string {
  const records = rows.map((row) => [
    ...listRecordCells(row, today),
    ...listNumberCells(row.job, decimalSeparator),
  ]);
  return formatRecords(records, decimalSeparator);
}
