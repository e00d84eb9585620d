import { createTestStore } from '../../../tests/support/create-test-store';
import { buildPickedFile } from '../../../tests/support/device-fakes';

import { pickLogo } from './logo-thunks';

function buildDataUri(length) {
  return 'data:image/png;base64,'.padEnd(length, 'A');
}

async function pickImage(encodeImage, sizeBytes = 1000) {
  const { store, services } = await createTestStore();
  services.files.pickedFile = buildPickedFile('', { sizeBytes });
  services.images.encodeImage = encodeImage;
  return store.dispatch(pickLogo());
}

test('returns null when the user cancels', async () => {
  const { store } = await createTestStore();

  expect(await store.dispatch(pickLogo())).toBeNull();
});

test('accepts an encoding of exactly 200 KB', async () => {
  expect(await pickImage(async () => buildDataUri(200_000))).toHaveLength(200_000);
});

test('downscales to the largest size that fits 200 KB', async () => {
  const dataUri = await pickImage(async (_uri, { maxDimension }) =>
    buildDataUri(maxDimension * 600),
  );

  expect(dataUri).toHaveLength(280 * 600);
});

test('refuses an image that exceeds 200 KB at every size', async () => {
  await expect(pickImage(async () => buildDataUri(200_001))).rejects.toMatchObject({
    code: 'imageUnreadable',
  });
});

test('refuses a file that cannot be decoded', async () => {
  await expect(pickImage(() => Promise.reject(new Error('Not an image')))).rejects.toMatchObject({
    code: 'imageUnreadable',
  });
});

test('accepts a file of exactly 50 MB', async () => {
  expect(await pickImage(async () => buildDataUri(100), 50_000_000)).toHaveLength(100);
});

test('refuses a file above 50 MB without decoding it', async () => {
  const encodeImage = jest.fn();

  await expect(pickImage(encodeImage, 50_000_001)).rejects.toMatchObject({ code: 'imageTooLarge' });

  expect(encodeImage).not.toHaveBeenCalled();
});
