import { buildQuoteFileName } from './quote-file-name';

test.each([
  ['Harbour Bakery', 'Q-0007 Harbour Bakery.pdf'],
  ['Müller & Söhne', 'Q-0007 Müller & Söhne.pdf'],
  ['Acme Ltd.', 'Q-0007 Acme Ltd.pdf'],
  ['../A/B: "C"?\n#1', 'Q-0007 A B C 1.pdf'],
  ['Caf\uD83D', 'Q-0007 Caf.pdf'],
  ['???', 'Q-0007.pdf'],
])('names the file for client %j as %s', (clientName, expected) => {
  expect(buildQuoteFileName({ quoteRef: 'Q-0007', revision: 1, clientName })).toBe(expected);
});

test('includes a revision above 1', () => {
  expect(
    buildQuoteFileName({ quoteRef: 'Q-0007', revision: 2, clientName: 'Harbour Bakery' }),
  ).toBe('Q-0007 rev 2 Harbour Bakery.pdf');
});

test('stays under 255 bytes for the longest reference and name', () => {
  const fileName = buildQuoteFileName({
    quoteRef: 'Q-9999999999',
    revision: 9999,
    clientName: '𠮷'.repeat(100),
  });
  expect(Buffer.byteLength(fileName)).toBeLessThan(255);
});
