import { canChangeStatus, canRecordActuals } from '@/lib/jobs/job-status';
import { restoreBackup } from '@/store/backup/restore-thunks';
import { saveBusiness } from '@/store/business/business-thunks';
import { deleteClient, updateClient } from '@/store/clients/client-thunks';
import { autosaveEstimate, saveEstimate } from '@/store/estimate/estimate-thunks';
import { saveActualLine } from '@/store/jobs/actuals-thunks';
import { deleteJob } from '@/store/jobs/job-thunks';
import { changeJobStatus } from '@/store/jobs/status-thunks';

import { buildDatabase } from '../../support/build-database';
import {
  buildBusinessProfile,
  buildClient,
  buildCostLine,
  buildJob,
  buildSavedCost,
} from '../../support/builders';
import { buildEstimateForm, parseEditorForm } from '../../support/estimate-builders';

// An operation is a list of commands that are dispatched at once. A command has a `thunk`, and
// `isApplied`, which tells whether a database shows its effect. A generator takes the current
// database, a `Random` and a unique `label`, and returns null when the database does not suit it.

const COST_DESCRIPTIONS = ['Copper pipe', 'Valve', 'Sealant', 'Basin', 'Trap'];

function pickRecord(collection, random, isSuitable = () => true) {
  const records = Object.values(collection).filter(isSuitable);
  return records.length > 0 ? random.pickItem(records) : null;
}

/** With no lines a job fits the iOS manifest, and with a few it needs a file. */
function buildSaveCommand(jobId, { clients }, random, label) {
  const client = random.getBoolean(0.6) ? pickRecord(clients, random) : null;
  const costLines = COST_DESCRIPTIONS.slice(0, random.pickItem([0, 1, 5])).map((description) =>
    buildCostLine({ description, unitCost: random.getInteger(1, 99) }),
  );
  const form = buildEstimateForm({
    jobId,
    title: label,
    costLines,
    client: { id: client?.id ?? null, name: client?.name ?? label, contact: client?.contact ?? '' },
  });
  const thunk = saveEstimate(parseEditorForm(form).values);
  return { thunk, isApplied: ({ jobs }) => jobs[jobId]?.title === label };
}

function buildAutosaveCommand(label, scope) {
  const form = buildEstimateForm({ jobId: label, scope });
  return {
    thunk: autosaveEstimate(form),
    isApplied: ({ unsavedEstimates }) => label in unsavedEstimates,
  };
}

function generateNewJob(database, random, label) {
  const jobId = pickRecord(database.unsavedEstimates, random)?.id ?? label;
  return [buildSaveCommand(jobId, database, random, label)];
}

function generateTwoNewJobs(database, random, label) {
  return [`${label}-a`, `${label}-b`].map((id) => buildSaveCommand(id, database, random, id));
}

function generateJobEdit(database, random, label) {
  const job = pickRecord(database.jobs, random);
  return job && [buildSaveCommand(job.id, database, random, label)];
}

function generateStatusChange(database, random) {
  const job = pickRecord(database.jobs, random);
  if (!job) return null;
  const status = ['completed', 'accepted', 'sent'].find((next) => canChangeStatus(job, next));
  const isApplied = ({ jobs }) => jobs[job.id].status === status;
  return [{ thunk: changeJobStatus(job.id, status), isApplied }];
}

function generateActualLine(database, random, label) {
  const job = pickRecord(database.jobs, random, canRecordActuals);
  const isApplied = ({ jobs }) => jobs[job.id].costLines.some(({ id }) => id === label);
  return job && [{ thunk: saveActualLine(job.id, buildCostLine({ id: label })), isApplied }];
}

function generateJobDeletion(database, random) {
  const job = pickRecord(database.jobs, random);
  return job && [{ thunk: deleteJob(job.id), isApplied: ({ jobs }) => !jobs[job.id] }];
}

function generateClientEdit(database, random, label) {
  const client = pickRecord(database.clients, random);
  const isApplied = ({ clients }) => clients[client.id].name === label;
  return client && [{ thunk: updateClient(client.id, { name: label, contact: '' }), isApplied }];
}

function generateClientDeletion(database, random) {
  const clientIds = Object.values(database.jobs).map(({ clientId }) => clientId);
  const client = pickRecord(database.clients, random, ({ id }) => !clientIds.includes(id));
  const isApplied = ({ clients }) => !clients[client.id];
  return client && [{ thunk: deleteClient(client.id), isApplied }];
}

function generateBusinessEdit(database, random, label) {
  const { id, logoId, updatedAt, ...fields } = buildBusinessProfile({ name: label });
  const values = {
    ...fields,
    currency: random.pickItem(['GBP', 'GBP', 'EUR']),
    logoDataUri: random.getBoolean(0.8) ? `data:image/png;base64,${btoa(label)}` : '',
    nextQuoteNumber: database.nextQuoteNumber + random.pickItem([0, 10]),
  };
  const thunk = saveBusiness(values, { appliesCurrencyToDrafts: true });
  return [{ thunk, isApplied: ({ business }) => business?.name === label }];
}

function generateAutosave(_database, _random, label) {
  return [buildAutosaveCommand(label, 'Replace the boiler')];
}

function generateOversizedAutosave(_database, _random, label) {
  return [{ ...buildAutosaveCommand(label, '漢'.repeat(700_000)), isRefused: true }];
}

/** The backup adds a client, two jobs and a saved cost, and holds a later edit of a local job. */
function generateRestore(database, random, label) {
  const editedJob = pickRecord(database.jobs, random);
  const client = buildClient({ id: label, name: label });
  const newJobs = [0, 1].map((index) =>
    buildJob({
      id: `${label}-${index}`,
      clientId: client.id,
      quoteRef: `Q-${database.nextQuoteNumber + 1000 + index}`,
      status: 'accepted',
    }),
  );
  const updatedAt = '2099-01-01T00:00:00.000Z';
  const editedJobs = editedJob ? [{ ...editedJob, notes: label, updatedAt }] : [];
  const backup = buildDatabase({
    business: buildBusinessProfile({ name: label }),
    jobs: [...editedJobs, ...newJobs],
    clients: [client, ...editedJobs.map(({ clientId }) => database.clients[clientId])],
    savedCosts: [buildSavedCost({ id: label })],
    logos: Object.values(database.logos),
  });
  const thunk = restoreBackup(
    { ...backup, createdAt: client.createdAt },
    { usesBackupBusiness: true },
    () => {},
  );
  const isApplied = ({ business, jobs }) =>
    business?.name === label && newJobs.every(({ id }) => id in jobs);
  return [{ thunk, isApplied }];
}

export const OPERATION_GENERATORS = [
  generateNewJob,
  generateTwoNewJobs,
  generateJobEdit,
  generateStatusChange,
  generateActualLine,
  generateJobDeletion,
  generateClientEdit,
  generateClientDeletion,
  generateBusinessEdit,
  generateAutosave,
  generateOversizedAutosave,
  generateRestore,
];

/** Uses `preferredGenerator` if the database suits it. Before setup, only setup is possible. */
export function generateOperation(database, random, label, preferredGenerator = generateNewJob) {
  const generator = database.business === null ? generateBusinessEdit : preferredGenerator;
  const commands = generator(database, random, label);
  return commands ? { name: generator.name, commands } : generateOperation(database, random, label);
}
