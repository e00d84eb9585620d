import type { SearchRecord } from '@/lib/system-search/search-record';

export interface SystemSearchCapabilities {
  /** Every job can be found in the system's search (Spotlight). */
  systemSearch: boolean;
  /** The voice assistant can find jobs and open the price calculator (Siri). */
  voiceAssistant: boolean;
  /** The app icon's long-press menu lists the most relevant jobs (Android). */
  jobShortcuts: boolean;
}

/** A method that the platform does not support resolves without effect. */
export interface SystemSearch {
  deleteAllRecords(): Promise<void>;
  upsertRecords(records: SearchRecord[]): Promise<void>;
  deleteRecords(hrefs: string[]): Promise<void>;
  /**
   * Publishes the fixed quick actions, followed by as many of `jobRecords` as the launcher accepts.
   * Call it only in the foreground: Android rejects the call without an Activity.
   */
  replaceShortcuts(jobRecords: SearchRecord[]): Promise<void>;
  /** Also reports, once, the request that launched the app. Returns the unsubscribe function. */
  subscribeToRequests(listener: (href: string) => void): () => void;
  getCapabilities(): SystemSearchCapabilities;
}
