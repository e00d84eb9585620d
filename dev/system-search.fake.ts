import { createRequestEmitter } from '@/lib/system-search/request-emitter';
import type { SearchRecord } from '@/lib/system-search/search-record';
import type { SystemSearch, SystemSearchCapabilities } from '@/services/system-search';

export interface FakeSystemSearch extends SystemSearch {
  /** The search index, by href. */
  readonly records: Map<string, SearchRecord>;
  /** The job shortcuts, most relevant first. Null until the first `replaceShortcuts` call. */
  shortcuts: SearchRecord[] | null;
  capabilities: SystemSearchCapabilities;
  /** While true, every write rejects and changes nothing. */
  isFailing: boolean;
  /** Simulates a search result, quick action or voice request. Buffers until a listener subscribes. */
  sendRequest(href: string): void;
}

export function createFakeSystemSearch(): FakeSystemSearch {
  const { emitRequest, subscribeToRequests } = createRequestEmitter();

  function throwIfFailing(): void {
    if (fake.isFailing) throw new Error('System search write failed because isFailing is true');
  }

  const fake: FakeSystemSearch = {
    records: new Map(),
    shortcuts: null,
    capabilities: { systemSearch: true, voiceAssistant: true, jobShortcuts: true },
    isFailing: false,
    sendRequest: emitRequest,
    subscribeToRequests,
    getCapabilities: () => fake.capabilities,
    async deleteAllRecords() {
      throwIfFailing();
      fake.records.clear();
    },
    async upsertRecords(records) {
      throwIfFailing();
      for (const record of records) fake.records.set(record.href, record);
    },
    async deleteRecords(hrefs) {
      throwIfFailing();
      for (const href of hrefs) fake.records.delete(href);
    },
    async replaceShortcuts(jobRecords) {
      throwIfFailing();
      fake.shortcuts = jobRecords;
    },
  };
  return fake;
}
