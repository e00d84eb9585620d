import { matchesSearchWords, normalizeSearchText, splitSearchQuery } from './search-text';

function matchesQuery(text, query) {
  return matchesSearchWords(normalizeSearchText(text), splitSearchQuery(query));
}

test.each([
  ['Harbour Bakery', 'harb'],
  ['Harbour Bakery', ' bakery  HARB '],
  ['Müller', 'muller'],
  ['Muller', 'MÜLLER'],
  ['Hauptstraße', 'strasse'],
  ['Søren Ærø', 'soren aero'],
  ['Łódź', 'lodz'],
  ['İstanbul Işık', 'istanbul isik'],
  ["O'Brien", 'o’brien'],
  ['18 m²', 'm2'],
  ['مخبز الميناء', 'مخبز'],
  ['Harbour Bakery', ''],
])('"%s" matches the query "%s"', (text, query) => {
  expect(matchesQuery(text, query)).toBe(true);
});

test('requires every word of the query', () => {
  expect(matchesQuery('Harbour Bakery', 'harbour cafe')).toBe(false);
});

test('splits a blank query into no words', () => {
  expect(splitSearchQuery('  ')).toEqual([]);
});
