import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/common/not-found-screen';

/** A catch-all and not `+not-found`, which the router renders outside the root layout. */
export default function UnmatchedRoute(): ReactElement {
  return (
    <NotFoundScreen
      title="Nothing here"
      message="That link does not lead anywhere in Quotewright."
    />
  );
}
