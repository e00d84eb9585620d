import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';

import { Notice } from '../ui/notice';

/** Explains why a screen opened without the values that its link carried. */
export function LinkErrorNotice({ reasons }: { reasons: string[] }): ReactElement {
  return (
    <Notice icon={Unlink} message={`That request could not be used. ${reasons.join('. ')}.`} />
  );
}
