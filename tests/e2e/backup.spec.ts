import { expect, openApp, pickFile, pressButton, receiveSharedFile, test } from './support';

test('a backup saved with a byte order mark and CRLF restores on a new phone', async ({ page }) => {
  await openApp(page, { sampleData: 'typicalYear', path: '/settings/backup' });
  await pressButton(page, 'Back up now');
  const { fileName, content } = await receiveSharedFile(page);

  await openApp(page, { sampleData: 'freshInstall' });
  await pressButton(page, 'Restore a backup');
  await pickFile(page, 'Choose a backup file', {
    name: fileName,
    content: `\uFEFF${content.replaceAll('\n', '\r\n')}`,
  });
  await pressButton(page, 'Restore this backup');

  await expect(page.getByRole('radio', { name: 'All, 40' })).toBeVisible();
});
