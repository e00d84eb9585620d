import type { ScenarioController } from '../scenario/start-scenario';

import type { PreviewFile } from './documents';

/** What the running preview exposes to the desktop frame and to the browser tests. */
export interface PreviewHandle {
  controller: ScenarioController;
  sharedFiles: PreviewFile[];
}

declare global {
  interface Window {
    preview?: PreviewHandle;
  }
}
