import * as fc from 'fast-check';
import { parse } from 'papaparse';

import { buildClient, buildJob } from '../../../tests/support/builders';
import { buildCompletedJob } from '../../../tests/support/pricing-builders';

import { formatCsvHeader, formatCsvRows } from './jobs-csv';

const TODAY = '2027-01-10';
const OPTIONS = { decimalSeparator: '.', today: TODAY };

function exportAndParse(job, { client = buildClient(), decimalSeparator = '.' } = {}) {
  const csv =
    formatCsvHeader(decimalSeparator) +
    formatCsvRows([{ job, client }], { decimalSeparator, today: TODAY });
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  return parse(csv, { header: true, delimiter, newline: '\r\n', skipEmptyLines: true }).data[0];
}

test('starts with a byte order mark and ends the header with CRLF', () => {
  expect(formatCsvHeader('.')).toMatch(/^\uFEFFReference,Title,.*\r\n$/);
});

test('writes every column of a completed job, with unrecorded actuals empty', () => {
  const job = buildCompletedJob(
    '2027-01-08',
    { labour: 600, material: 350 },
    {
      createdAt: new Date(2027, 0, 3, 23, 30).toISOString(),
      sentAt: new Date(2027, 0, 4, 0, 30).toISOString(),
      statusEvents: [
        {
          id: 'event-1',
          from: 'accepted',
          to: 'completed',
          at: new Date(2027, 0, 8).toISOString(),
        },
      ],
      deadline: '2027-01-15',
      quoteRevisions: [{ quote: { validUntil: '2027-02-03' } }],
    },
  );
  expect(exportAndParse(job)).toEqual({
    Reference: 'Q-0001',
    Title: 'Refit staff washroom',
    Client: 'Harbour Bakery',
    Contact: '2 Quay Parade, Leeds',
    Status: 'completed',
    Declined: 'no',
    Expired: 'no',
    Created: '2027-01-03',
    Sent: '2027-01-04',
    'Valid until': '2027-02-03',
    Deadline: '2027-01-15',
    Completed: '2027-01-08',
    Currency: 'GBP',
    'Estimated labour': '500.00',
    'Estimated materials': '300.00',
    'Estimated overheads': '100.00',
    'Estimated other': '100.00',
    'Estimated cost': '1000.00',
    'Actual labour': '600.00',
    'Actual materials': '350.00',
    'Actual overheads': '',
    'Actual other': '',
    'Actual cost': '950.00',
    'Target margin %': '25',
    'Margin %': '25.00',
    Price: '1333.33',
    'Tax rate %': '20',
    Tax: '266.67',
    Total: '1600.00',
    'Estimated profit': '333.33',
    'Actual profit': '383.33',
  });
});

test('leaves the actual totals empty for a job without actuals', () => {
  expect(exportAndParse(buildJob())).toMatchObject({ 'Actual cost': '', 'Actual profit': '' });
});

test('marks a declined quote', () => {
  expect(
    exportAndParse(buildJob({ status: 'sent', declinedAt: '2027-01-05T12:00:00.000Z' })).Declined,
  ).toBe('yes');
});

test('marks an expired quote', () => {
  expect(
    exportAndParse(
      buildJob({ status: 'sent', quoteRevisions: [{ quote: { validUntil: '2027-01-09' } }] }),
    ).Expired,
  ).toBe('yes');
});

test('uses semicolons and decimal commas on a decimal-comma phone', () => {
  expect(exportAndParse(buildJob(), { decimalSeparator: ',' }).Price).toBe('1333,33');
});

test('writes amounts in the minor unit of the currency', () => {
  expect(exportAndParse(buildJob({ currency: 'JPY', chosenPrice: 13500 })).Price).toBe('13500');
});

test.each(['=1+1', '+44 113 496 0142', '-2+3', '@SUM(A1)', ' =1', '\t1', '=1\n2'])(
  'keeps the formula %j as text',
  (text) => {
    const escapedText = `'${text}`;
    expect(
      exportAndParse(buildJob({ title: text }), {
        client: buildClient({ name: text, contact: text }),
      }),
    ).toMatchObject({ Title: escapedText, Client: escapedText, Contact: escapedText });
  },
);

test.each(['.', ','])('keeps a negative profit a number with "%s"', (decimalSeparator) => {
  expect(
    exportAndParse(buildJob({ chosenPrice: 800 }), { decimalSeparator })['Estimated profit'],
  ).toBe(`-200${decimalSeparator}00`);
});

test.each(['Müller', 'Bad, 1/2" Rohr', 'One\nTwo; three'])('preserves the text %j', (title) => {
  expect(exportAndParse(buildJob({ title })).Title).toBe(title);
});

test('batches concatenate to the same text as one call', () => {
  const row = { job: buildJob(), client: buildClient() };
  const batches = [[row], [], [row]].map((rows) => formatCsvRows(rows, OPTIONS));
  expect(batches.join('')).toBe(formatCsvRows([row, row], OPTIONS));
});

test('any text survives a round trip, apart from the formula prefix', () => {
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.string({ unit: fc.constantFrom(...'a,;"\'\r\n =-') }),
  );
  fc.assert(
    fc.property(textArbitrary, fc.constantFrom('.', ','), (title, decimalSeparator) => {
      const record = exportAndParse(buildJob({ title }), { decimalSeparator });
      expect([title, `'${title}`]).toContain(record.Title);
      expect(record.Client).toBe('Harbour Bakery');
    }),
  );
});
