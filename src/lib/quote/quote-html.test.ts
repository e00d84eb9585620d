import { buildBusinessProfile, buildClient, buildJob } from '../../../tests/support/builders';
import { UK_LOCALE } from '../../../tests/support/locales';

import { buildQuoteDocument } from './build-quote-document';
import { QUOTE_LAYOUTS } from './quote-document';
import { renderQuoteHtml } from './quote-html';

function renderHtml({ job = {}, quote = {}, options = {} } = {}) {
  const builtQuote = buildQuoteDocument({
    job: buildJob(job),
    client: buildClient(),
    business: buildBusinessProfile(),
    issuedOn: '2027-01-04',
    revision: 1,
  });
  return renderQuoteHtml(
    { ...builtQuote, ...quote },
    { locale: UK_LOCALE, paperSize: 'a4', logoDataUri: null, ...options },
  );
}

function renderBodyText(overrides) {
  const [, body] = renderHtml(overrides).split('<body>');
  return body.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');
}

test.each([
  'Northside Plumbing 14 Canal Street, Leeds',
  'Quote Q-0001',
  'Prepared for Harbour Bakery 2 Quay Parade, Leeds',
  'Date 4 January 2027 Valid until 3 February 2027',
  'Refit staff washroom Strip out the existing WC and basin.',
  'Description Amount Labour £740.74',
  'Subtotal £1,333.33 VAT at 20 % £266.67 Total £1,600.00',
  'Terms Payment within 14 days of completion.',
])('prints "%s"', (expected) => {
  expect(renderBodyText()).toContain(expected);
});

test.each(QUOTE_LAYOUTS)(
  'prints no cost, rate, overhead, margin, profit or note in %s',
  (quoteLayout) => {
    expect(renderBodyText({ job: { quoteLayout, notes: 'Pays late' } })).not.toMatch(
      /£(50|100|300|500|1,000)\.00|£333\.33|25 %|Overhead|Van and insurance|Pays late/,
    );
  },
);

test('prints quantities for each item', () => {
  expect(renderBodyText({ job: { quoteLayout: 'eachItem' } })).toContain(
    'Quantity Amount Strip out and fit 10 hours £740.74',
  );
});

test('has no tax row at a rate of 0', () => {
  expect(renderBodyText({ job: { taxRatePct: 0 } })).toContain(
    'Subtotal £1,333.33 Total £1,333.33',
  );
});

test('labels the tax row when the tax label is empty', () => {
  expect(renderBodyText({ job: { taxLabel: '' } })).toContain('Tax at 20 %');
});

test('prints the deposit and the balance', () => {
  expect(renderBodyText({ job: { depositPct: 30 } })).toContain(
    'Deposit of 30 % £480.00 Balance £1,120.00',
  );
});

test('labels a revision above 1', () => {
  expect(renderBodyText({ quote: { revision: 2 } })).toContain('Q-0001 Revision 2');
});

test('does not label the first revision', () => {
  expect(renderBodyText()).not.toContain('Revision');
});

test('omits the heading of empty terms', () => {
  expect(renderBodyText({ job: { terms: '' } })).not.toContain('Terms');
});

test('keeps the line breaks of user text', () => {
  expect(renderHtml({ job: { scope: 'One\n\nTwo' } })).toContain(
    '<p dir="auto">One</p><br><p dir="auto">Two</p>',
  );
});

test('prints markup as text in every user field', () => {
  const markup = '<script>';
  const userFields = {
    businessName: markup,
    businessContactLines: [markup],
    clientName: markup,
    clientContact: markup,
    title: markup,
    scope: markup,
    terms: markup,
    taxLabel: markup,
    lines: [{ description: markup, quantity: 1, unit: markup, amount: 1 }],
  };
  const html = renderHtml({ quote: userFields });
  expect(html).not.toContain(markup);
  expect(html.match(/&lt;script&gt;/g)).toHaveLength(10);
});

test('forbids scripts and network requests', () => {
  expect(renderHtml()).toContain("default-src 'none'; style-src 'unsafe-inline'; img-src data:");
});

test('embeds the logo', () => {
  const logoDataUri = 'data:image/png;base64,AAAA';
  expect(renderHtml({ options: { logoDataUri } })).toContain(`src="${logoDataUri}"`);
});

test.each([
  ['a4', 'size: 595pt 842pt', 'width=794'],
  ['letter', 'size: 612pt 792pt', 'width=816'],
])('sizes the page and the viewport for %s', (paperSize, pageSize, viewportWidth) => {
  const html = renderHtml({ options: { paperSize } });
  expect(html).toContain(pageSize);
  expect(html).toContain(`<meta name="viewport" content="${viewportWidth}">`);
});
