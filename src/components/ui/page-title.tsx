import type { ReactElement } from 'react';

import { Text } from './text';

const MAX_HEADLINE_LENGTH = 60;

/** The full name of the job or client that a screen is about. A long one is set smaller. */
export function PageTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant={children.length > MAX_HEADLINE_LENGTH ? 'button' : 'headline'}>
      {children}
    </Text>
  );
}
