import { MAX_READABLE_BYTES, readDisk } from './device-storage';

// These checks parse the stored text themselves, so the app's repair on load cannot mask a fault.

const KEY_PREFIX = 'quotewright/';
const COLLECTIONS = ['logos', 'clients', 'jobs', 'savedCosts', 'unsavedEstimates'];
const SINGLETONS = ['business', 'prefs', 'entitlement'];

/** `defaults` holds the singletons that apply while their keys are absent. */
export function parseDisk(disk, defaults) {
  const database = { ...defaults, ...Object.fromEntries(COLLECTIONS.map((name) => [name, {}])) };
  for (const [key, value] of readDisk(disk)) {
    if (!key.startsWith(KEY_PREFIX)) continue;
    if (Buffer.byteLength(value) > MAX_READABLE_BYTES) throw new Error(`${key} is unreadable`);
    const { schemaVersion, record } = JSON.parse(value);
    if (schemaVersion !== 1) throw new Error(`${key} has schemaVersion ${schemaVersion}`);
    const [, table, id] = key.split('/');
    if (id === undefined) database[table] = record;
    else database[table][id] = record;
  }
  return database;
}

const jsonByDatabase = new WeakMap();

/** Returns the JSON of each record by storage key, without the quote counter. */
function listRecords(database) {
  if (!jsonByDatabase.has(database)) {
    const entries = [
      ...SINGLETONS.map((table) => [table, database[table]]),
      ...COLLECTIONS.flatMap((table) =>
        Object.values(database[table]).map((record) => [`${table}/${record.id}`, record]),
      ),
    ];
    const jsonEntries = entries.map(([key, record]) => [KEY_PREFIX + key, JSON.stringify(record)]);
    jsonByDatabase.set(database, new Map(jsonEntries));
  }
  return jsonByDatabase.get(database);
}

/** Returns the keys whose record in `database`, or its absence, matches none of `candidates`. */
export function findUnexpectedKeys(database, candidates) {
  const [records, ...candidateRecords] = [database, ...candidates].map(listRecords);
  const keys = new Set([records, ...candidateRecords].flatMap((map) => [...map.keys()]));
  return [...keys].filter(
    (key) => !candidateRecords.some((candidate) => candidate.get(key) === records.get(key)),
  );
}

export function findBrokenReferences({ jobs, clients, logos, business }) {
  const logoIds = [
    business?.logoId,
    ...Object.values(jobs).flatMap((job) => job.quoteRevisions.map(({ quote }) => quote.logoId)),
  ];
  return [
    ...Object.values(jobs)
      .filter(({ clientId }) => !clients[clientId])
      .map(({ id }) => `job ${id} has no client`),
    ...logoIds.filter((id) => id && !logos[id]).map((id) => `logo ${id} is missing`),
  ];
}

/** Adds the jobs of `database` to `jobIdsByRef`, which holds every reference ever stored. */
export function findReusedQuoteNumbers({ jobs, nextQuoteNumber }, jobIdsByRef) {
  const violations = [];
  for (const { id, quoteRef } of Object.values(jobs)) {
    if ((jobIdsByRef.get(quoteRef) ?? id) !== id) violations.push(`${quoteRef} was issued twice`);
    jobIdsByRef.set(quoteRef, id);
  }
  for (const quoteRef of jobIdsByRef.keys()) {
    if (Number(quoteRef.slice('Q-'.length)) >= nextQuoteNumber) {
      violations.push(`the counter ${nextQuoteNumber} would issue ${quoteRef} again`);
    }
  }
  return violations;
}
