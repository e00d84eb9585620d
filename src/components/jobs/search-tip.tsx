import type { ReactElement } from 'react';

import { useServices } from '@/services/services-context';
import type { SystemSearchCapabilities } from '@/services/system-search';

import { Tip } from '../common/tip';

const CAPABILITY_SENTENCES: [keyof SystemSearchCapabilities, string][] = [
  ['systemSearch', 'Your jobs also appear in your phone’s search.'],
  ['voiceAssistant', 'Or ask Siri to “Find a job in Quotewright”.'],
  ['jobShortcuts', 'Touch and hold the app icon for your latest jobs.'],
];

/** Names only what this phone supports. */
export function SearchTip(): ReactElement {
  const capabilities = useServices().systemSearch.getCapabilities();
  const sentences = CAPABILITY_SENTENCES.filter(([name]) => capabilities[name]).map(
    ([, text]) => text,
  );
  const message = ['Search by job, client or quote number.', ...sentences].join(' ');
  return <Tip id="searchAndVoice" message={message} />;
}
