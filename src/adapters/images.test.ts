import { imageService } from './images';

let mockSourceSize;
const mockResize = jest.fn();
const mockDeleteFile = jest.fn();

jest.mock('expo-file-system', () => ({
  File: function File() {
    return { base64: async () => 'AAAA', delete: mockDeleteFile };
  },
}));
jest.mock('expo-image-manipulator', () => {
  const saveAsync = async () => ({ uri: 'file:///cache/image' });
  const context = {
    resize: (size) => {
      mockResize(size);
      return context;
    },
    renderAsync: async () => ({ ...mockSourceSize, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
  return { ImageManipulator: { manipulate: () => context }, SaveFormat: {} };
});

beforeEach(() => jest.clearAllMocks());

function encodeImage(width, height) {
  mockSourceSize = { width, height };
  return imageService.encodeImage('file:///logo', { maxDimension: 600, format: 'png' });
}

test('resolves to a data URI of the requested format', async () => {
  expect(await encodeImage(100, 100)).toBe('data:image/png;base64,AAAA');
});

test.each([
  [4000, 3000, { width: 600 }],
  [300, 900, { height: 600 }],
])('limits the longer side of a %i × %i image', async (width, height, expectedSize) => {
  await encodeImage(width, height);

  expect(mockResize).toHaveBeenCalledWith(expectedSize);
});

test('does not enlarge a small image', async () => {
  await encodeImage(200, 100);

  expect(mockResize).not.toHaveBeenCalled();
});

test('deletes the temporary file', async () => {
  await encodeImage(100, 100);

  expect(mockDeleteFile).toHaveBeenCalled();
});
