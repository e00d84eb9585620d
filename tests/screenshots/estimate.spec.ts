import {
  captureScreen,
  chooseOption,
  enterJobDetails,
  fillFields,
  getButton,
  openApp,
  pressButton,
  PRO_YEAR,
  receiveSharedFile,
  restartApp,
  scrollToText,
  test,
} from './support';

test('a first job', async ({ page }) => {
  await openApp(page, { path: '/jobs/new' });
  await captureScreen(page, 'editor-new');
  await pressButton(page, 'Save job');
  await captureScreen(page, 'editor-errors');
  await enterJobDetails(page, 'Fix leaking tap', 'Mrs Patel');
  await pressButton(page, 'Add labour');
  await captureScreen(page, 'cost-sheet-labour');
  await fillFields(page, { Hours: '10001', 'Hourly rate': '5o' });
  await captureScreen(page, 'cost-sheet-errors');
  await fillFields(page, { Hours: '2', 'Hourly rate': '50' });
  await pressButton(page, 'Add another');
  await captureScreen(page, 'cost-sheet-added');
  await pressButton(page, 'Done');
  await pressButton(page, 'Close');
  await captureScreen(page, 'editor-discard-dialog');
  await restartApp(page);
  await captureScreen(page, 'jobs-unsaved-estimate');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Save job');
  await pressButton(page, 'Share');
  await captureScreen(page, 'quote-disclaimer');
  await pressButton(page, 'I understand');
  await receiveSharedFile(page);
  await captureScreen(page, 'quote-mark-as-sent');
  await pressButton(page, 'Mark as sent');
  await captureScreen(page, 'quote-sent-toast');
  await pressButton(page, 'Back');
  await captureScreen(page, 'jobs-tip');
});

test('an existing estimate', async ({ page }) => {
  await openApp(page, { ...PRO_YEAR, path: '/jobs/washroom/edit' });
  await captureScreen(page, 'editor');
  await pressButton(page, 'Add material');
  await fillFields(page, { Quantity: '4', 'Cost each': '11.40' });
  await captureScreen(page, 'cost-sheet');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');
  await pressButton(page, /^Client, /);
  await captureScreen(page, 'editor-chosen-client-sheet');
  await pressButton(page, 'Done');
  await pressButton(page, /^Scope, /);
  await captureScreen(page, 'editor-scope-sheet');
  await pressButton(page, 'Done');
  await scrollToText(page, 'Price');
  await captureScreen(page, 'editor-price');
  await fillFields(page, { 'Client total': '950.01', Deposit: '30' });
  await scrollToText(page, 'Estimated cost');
  await captureScreen(page, 'editor-loss');
  await fillFields(page, { 'Target margin': '100' });
  await scrollToText(page, 'Price');
  await captureScreen(page, 'editor-margin-error');
});

test('choosing a client', async ({ page }) => {
  await openApp(page, { ...PRO_YEAR, path: '/jobs/new' });
  await pressButton(page, /^Client, /);
  await captureScreen(page, 'editor-client-sheet');
});

test('changing a sent quote', async ({ page }) => {
  await openApp(page, { ...PRO_YEAR, path: '/jobs/washroom' });
  await pressButton(page, 'Edit estimate');
  await pressButton(page, /^Waste removal/);
  await captureScreen(page, 'cost-sheet-edit');
  await pressButton(page, 'Remove');
  await captureScreen(page, 'editor-undo-toast');
  await pressButton(page, 'Undo');
  await fillFields(page, { 'Your price': '1400' });
  await pressButton(page, 'Save job');
  await captureScreen(page, 'editor-sent-warning');
  await pressButton(page, 'Save changes');
  await captureScreen(page, 'job-changed');
  await pressButton(page, 'Share the new quote');
  await captureScreen(page, 'quote-revision');
  await pressButton(page, 'Back');
  await pressButton(page, /^Original quote/);
  await captureScreen(page, 'quote-from-history');
});

test('a failed save', async ({ page }) => {
  await openApp(page, { ...PRO_YEAR, path: '/jobs/outside-tap/edit', storageFault: 'writesFail' });
  await pressButton(page, 'Save job');
  await captureScreen(page, 'editor-save-failed');
});

test('quote preview', async ({ page }) => {
  await openApp(page, { ...PRO_YEAR, path: '/jobs/new?copyOf=washroom', fileFault: 'pdfFails' });
  await pressButton(page, 'Save job');
  await getButton(page, 'Share').waitFor();
  await captureScreen(page, 'quote');
  await chooseOption(page, 'Each item');
  await pressButton(page, 'Share');
  await captureScreen(page, 'quote-retry-toast');
});

test('price calculator', async ({ page }) => {
  await openApp(page, { path: '/price?cost=1000&margin=25' });
  await captureScreen(page, 'calculator');
});
