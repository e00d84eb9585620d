import { type ReactElement } from 'react';

import { Text } from './text';
import { useAnnouncement } from './use-announcement';

interface FieldMessageProps {
  error?: string;
  hint?: string;
  align?: 'left' | 'right';
}

/** The error beneath a field, or its hint while there is no error. */
export function FieldMessage({ error, hint, align }: FieldMessageProps): ReactElement | null {
  useAnnouncement(error);

  if (error) {
    return (
      <Text variant="label" color="errorText" align={align}>
        {error}
      </Text>
    );
  }
  return hint ? (
    <Text variant="secondary" color="textSecondary" align={align}>
      {hint}
    </Text>
  ) : null;
}
