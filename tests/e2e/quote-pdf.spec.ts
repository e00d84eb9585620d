import {
  chooseOption,
  fillFields,
  expect,
  openApp,
  pressButton,
  printToPdf,
  receiveSharedFile,
  test,
} from './support';

async function printQuote(page, jobId) {
  await openApp(page, { sampleData: 'awkwardContent', plan: 'pro', path: `/jobs/${jobId}/quote` });
  await pressButton(page, 'Share');
  return printToPdf(page, await receiveSharedFile(page));
}

test('500 lines flow over pages with none lost', async ({ page }) => {
  const pdf = await printQuote(page, 'many-lines');

  expect(pdf.pageCount).toBeGreaterThan(10);
  expect(new Set(pdf.text.match(/Fitting \d+|Room \d+ labour/g)).size).toBe(500);
});

test('each page of lines repeats the table header', async ({ page }) => {
  const { pageTexts } = await printQuote(page, 'many-lines');

  const pagesWithLines = pageTexts.filter((text) => text.includes('Fitting'));
  expect(pagesWithLines.filter((text) => text.includes('Description'))).toEqual(pagesWithLines);
});

test('markup in user text prints as text', async ({ page }) => {
  const pdf = await printQuote(page, 'right-to-left');
  expect(pdf.text).toContain('<b>Markup prints as text.</b>');
});

test('Japanese text and yen print without decimals', async ({ page }) => {
  const pdf = await printQuote(page, 'yen');
  expect(pdf.text).toMatch(/浴室の配管[^]*¥143,000\n/);
});

test('a long scope flows over pages before the total', async ({ page }) => {
  const pdf = await printQuote(page, 'long-title');

  expect(pdf.pageCount).toBeGreaterThan(1);
  expect(pdf.text).toContain('£3,243.85');
});

test('six items with a deposit and terms fit on one page', async ({ page }) => {
  await openApp(page, {
    sampleData: 'typicalYear',
    plan: 'pro',
    path: '/jobs/new?copyOf=flat-4-bathroom',
  });
  await fillFields(page, { Deposit: '30' });
  await pressButton(page, 'Save job');
  await chooseOption(page, 'Each item');
  await expect(page.getByRole('radio', { name: 'Each item' })).toBeChecked();
  await pressButton(page, 'Share');

  expect((await printToPdf(page, await receiveSharedFile(page))).pageCount).toBe(1);
});
