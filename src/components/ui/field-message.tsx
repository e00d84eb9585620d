import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from './text';

interface FieldMessageProps {
  error?: string;
  hint?: string;
  align?: 'left' | 'right';
}

/** The error beneath a field, or its hint while there is no error. */
export function FieldMessage({ error, hint, align }: FieldMessageProps): ReactElement | null {
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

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
