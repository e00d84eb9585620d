// Reproduces AsyncStorage 2.2.0 on iOS step by step, and adds Android's read limit.

const MAX_INLINE_LENGTH = 1_024;
export const MAX_READABLE_BYTES = 2 * 1024 * 1024;

/**
 * - `kill`: the process ends before the step.
 * - `failedStep`: the step fails, and the rest of its call and all later calls succeed.
 * - `fullDisk`: the step and every later write fail, so a rollback fails too. Deletions succeed.
 * - `falseFailure`: the whole call takes effect but rejects.
 */
export const FAULT_KINDS = ['kill', 'failedStep', 'fullDisk', 'falseFailure'];

/** What survives a kill. `manifest` maps a key to its short value, or to null for a file. */
export function createDisk(entries = []) {
  return { manifest: new Map(entries.map(([key]) => [key, null])), files: new Map(entries) };
}

export function copyDisk({ manifest, files }) {
  return { manifest: new Map(manifest), files: new Map(files) };
}

/** Returns the values, by key, that a launch would find on `disk`. */
export function readDisk({ manifest, files }) {
  const entries = [...manifest].map(([key, value]) => [key, value ?? files.get(key)]);
  return new Map(entries.filter(([, value]) => value !== undefined));
}

/** One process's connection to `disk`. `onStep` runs after each atomic change to `disk`. */
export function openDeviceStorage(disk, onStep = () => {}) {
  const manifest = new Map(disk.manifest);
  let hasCallFailed = false;
  let isKilled = false;
  let reportKill;

  const storage = {
    /** `{ kind, stepIndex }`, compared with `stepCount`. */
    fault: null,
    /** The index of the read call that rejects, compared with `readCount`. */
    failedReadIndex: null,
    stepCount: 0,
    readCount: 0,
    writtenKeys: [],
    /** Resolves on a kill. The interrupted call never settles. */
    killed: new Promise((resolve) => (reportKill = resolve)),
    getAllKeys: () => runRead(() => [...manifest.keys()]),
    multiGet: (keys) => runRead(() => keys.map((key) => [key, readValue(key)])),
    multiSet: (entries) => runWrite(entries, ([key, value]) => setValue(key, value)),
    multiRemove: (keys) => runWrite(keys, removeValue),
  };

  function findActiveFault() {
    const { kind, stepIndex } = storage.fault ?? {};
    const isActive =
      kind === 'fullDisk' ? storage.stepCount >= stepIndex : storage.stepCount === stepIndex;
    return isActive ? kind : null;
  }

  /** Returns whether `changeDisk` ran. */
  function runStep(changeDisk, { isDeletion = false } = {}) {
    const kind = findActiveFault();
    storage.stepCount += 1;
    isKilled ||= kind === 'kill';
    const isFailed = !isDeletion && (kind === 'failedStep' || kind === 'fullDisk');
    hasCallFailed ||= isFailed || kind === 'falseFailure';
    if (isKilled || isFailed) return false;
    changeDisk();
    onStep();
    return true;
  }

  function deleteFile(key) {
    if (manifest.get(key) === null) runStep(() => disk.files.delete(key), { isDeletion: true });
  }

  /** Returns whether the manifest changed. */
  function setValue(key, value) {
    storage.writtenKeys.push(key);
    if (value.length <= MAX_INLINE_LENGTH) {
      deleteFile(key);
      manifest.set(key, value);
      return true;
    }
    if (!runStep(() => disk.files.set(key, value)) || manifest.get(key) === null) return false;
    manifest.set(key, null);
    return true;
  }

  /** Returns whether the manifest changed. */
  function removeValue(key) {
    storage.writtenKeys.push(key);
    deleteFile(key);
    return manifest.delete(key);
  }

  async function runWrite(items, writeItem) {
    if (items.length === 0) throw new Error('AsyncStorage rejects an empty array');
    await Promise.resolve();
    hasCallFailed = false;
    const isManifestChanged = items.map(writeItem).includes(true);
    if (isManifestChanged) runStep(() => (disk.manifest = new Map(manifest)));
    if (isKilled) await new Promise(() => reportKill());
    if (hasCallFailed) throw new Error('Injected write failure');
  }

  function readValue(key) {
    const value = manifest.get(key) ?? disk.files.get(key) ?? null;
    if (value === null) manifest.delete(key);
    else if (Buffer.byteLength(value) > MAX_READABLE_BYTES) throw new Error('Row too big');
    return value;
  }

  async function runRead(read) {
    storage.readCount += 1;
    if (storage.readCount - 1 === storage.failedReadIndex) throw new Error('Injected read failure');
    return read();
  }

  return storage;
}
