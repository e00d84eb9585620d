import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** Lays its children out vertically, `gap` apart. */
export function VerticalStack({
  gap,
  children,
}: {
  gap: number;
  children: ReactNode;
}): ReactElement {
  return <View style={{ gap }}>{children}</View>;
}
