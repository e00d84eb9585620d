import {
  addCost,
  enterJobDetails,
  expect,
  fillFields,
  getButton,
  getInput,
  openApp,
  pressButton,
  printToPdf,
  receiveSharedFile,
  restartApp,
  test,
} from './support';

test('a new user prices the bathroom refit, shares its PDF and finds it after a restart', async ({
  page,
}) => {
  await openApp(page, { sampleData: 'freshInstall' });
  await fillFields(page, {
    'Business name': 'Northside Plumbing',
    'Labour rate': '35',
    'Tax rate': '20',
  });
  await pressButton(page, 'Save and start');

  await pressButton(page, 'New job');
  await enterJobDetails(page, 'Bathroom refit', 'Fenwick Lettings');
  await addCost(page, 'Add labour', { Hours: '64' });
  await addCost(page, 'Add material', {
    Description: 'Tiles',
    Quantity: '18.5',
    Unit: 'm²',
    'Cost each': '24.99',
  });
  await addCost(page, 'Add material', { Description: 'Suite', 'Cost each': '£1,149' });
  await addCost(page, 'Add material', {
    Description: 'Pipe',
    Quantity: '12,5',
    Unit: 'm',
    'Cost each': '3.79',
  });
  await addCost(page, 'Add other cost', { 'Cost each': '280' });
  await addCost(page, 'Add other cost', { 'Cost each': '220' });
  await addCost(page, 'Add overhead', { 'Cost each': '150' });
  await pressButton(page, 'Save job');
  await pressButton(page, 'Share');
  await pressButton(page, 'I understand');

  const file = await receiveSharedFile(page);
  const pdf = await printToPdf(page, file);
  expect(file.fileName).toBe('Q-0001 Fenwick Lettings.pdf');
  expect(pdf.pageCount).toBe(1);
  expect(pdf.text).toMatch(
    /Q-0001[^]*3,088\.52[^]*2,287\.00[^]*689\.40[^]*6,064\.92[^]*1,212\.98[^]*7,277\.90/,
  );

  await restartApp(page);
  await expect(getButton(page, /^Bathroom refit, Fenwick Lettings, £7,277\.90/)).toBeVisible();
});

test('a day-rate freelancer who charges no tax gets a PDF with no tax row', async ({ page }) => {
  await openApp(page, { sampleData: 'freshInstall' });
  await fillFields(page, { 'Business name': 'Asha Rao Design' });
  await pressButton(page, 'Save and start');

  await pressButton(page, 'New job');
  await enterJobDetails(page, 'Shop signage', 'Old Mill Café');
  await pressButton(page, 'Add labour');
  await pressButton(page, 'Unit, Hours');
  await fillFields(page, { Days: '3', 'Day rate': '300' });
  await pressButton(page, 'Add £900.00');
  await pressButton(page, 'Save job');
  await pressButton(page, 'Share');
  await pressButton(page, 'I understand');

  const pdf = await printToPdf(page, await receiveSharedFile(page));
  expect(pdf.text).toContain('£1,200.00');
  expect(pdf.text).not.toContain('VAT');
});

test('a call-out at 95 all in needs no cost line', async ({ page }) => {
  await openApp(page, { path: '/jobs/new' });
  await enterJobDetails(page, 'Call-out', 'Mrs Patel');
  await fillFields(page, { 'Client total': '95' });
  await pressButton(page, 'Save job');
  await pressButton(page, 'Share');
  await pressButton(page, 'I understand');

  const pdf = await printToPdf(page, await receiveSharedFile(page));
  expect(pdf.text).toMatch(/Call-out £79\.17[^]*£15\.83[^]*£95\.00/);
});

test('dragging the margin ruler changes the margin', async ({ page }) => {
  await openApp(page, { path: '/price?cost=1000&margin=25' });
  await page.getByRole('slider').hover();
  const { x, y, width, height } = await page.getByRole('slider').boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 110, y + height / 2, { steps: 22 });
  await page.mouse.up();

  await expect(getInput(page, 'Target margin')).toHaveValue(/^3[56]$/);
});

test('on a small phone, a missing business name is scrolled into view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { sampleData: 'freshInstall' });
  await pressButton(page, 'Save and start');

  await expect(page.getByText('Enter your business name')).toBeInViewport();
});
