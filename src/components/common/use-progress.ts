import { useState } from 'react';

import type { ProgressListener } from '@/store/export/write-export-file';

interface Progress {
  /** From 0 to 1, or null when no task has reported progress. */
  fraction: number | null;
  trackProgress: <Result>(
    task: (onProgress: ProgressListener) => Promise<Result>,
  ) => Promise<Result>;
}

export function useProgress(): Progress {
  const [fraction, setFraction] = useState<number | null>(null);
  return { fraction, trackProgress: (task) => task(setFraction).finally(() => setFraction(null)) };
}
