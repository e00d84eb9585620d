export interface SearchRecord {
  /** The route that the result opens. It also identifies the record. */
  href: string;
  title: string;
  description: string;
  searchText: string;
}

export interface SystemSearchCapabilities {
  systemSearch: boolean;
  voiceAssistant: boolean;
}

export interface SystemSearch {
  replaceRecords(records: SearchRecord[]): Promise<void>;
  upsertRecords(records: SearchRecord[]): Promise<void>;
  deleteRecords(hrefs: string[]): Promise<void>;
  /** Also reports, once, the request that launched the app. Returns the unsubscribe function. */
  subscribeToRequests(listener: (href: string) => void): () => void;
  getCapabilities(): SystemSearchCapabilities;
}
