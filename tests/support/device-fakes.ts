export function createFakeApplication() {
  const listeners = new Set();
  return {
    version: '1.0.0',
    hideSplashScreen: jest.fn(),
    reloadApp: jest.fn(async () => {}),
    openSystemSettings: jest.fn(async () => {}),
    subscribeToForeground: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setForeground: (isForeground) => listeners.forEach((listener) => listener(isForeground)),
  };
}

export function createFakeFiles() {
  const textByUri = new Map();
  const files = {
    /** `{ uri, type, text }` of each file passed to the share sheet. */
    sharedFiles: [],
    /** What the picker returns next; null is a cancellation. */
    pickedFile: null,
    failsWrites: false,
    createExportFile: (fileName) => {
      const uri = `file:///cache/${fileName}`;
      textByUri.set(uri, '');
      return {
        uri,
        appendText: (text) => {
          if (files.failsWrites) throw new Error('Simulated file write failure');
          textByUri.set(uri, textByUri.get(uri) + text);
        },
      };
    },
    shareFile: async (uri, type) => {
      files.sharedFiles.push({ uri, type, text: textByUri.get(uri) });
    },
    pickFile: async () => files.pickedFile,
  };
  return files;
}

export function buildPickedFile(text, overrides = {}) {
  return {
    uri: 'file:///picked',
    sizeBytes: text.length,
    readText: async () => text,
    ...overrides,
  };
}

export function createFakePrinter() {
  const printer = {
    /** `{ html, paperSize, fileName }` of each PDF. */
    createdPdfs: [],
    printedHtml: [],
    failsRendering: false,
    createPdf: async (html, paperSize, fileName) => {
      if (printer.failsRendering) throw new Error('Simulated PDF failure');
      printer.createdPdfs.push({ html, paperSize, fileName });
      return `file:///cache/${fileName}`;
    },
    printHtml: async (html) => {
      printer.printedHtml.push(html);
    },
  };
  return printer;
}
