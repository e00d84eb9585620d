import type { ReactElement } from 'react';

import { TabScreen } from '@/components/ui/tab-screen';

export default function JobsRoute(): ReactElement {
  return <TabScreen title="Jobs">{null}</TabScreen>;
}
