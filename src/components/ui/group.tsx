import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, useTheme } from '@/theme';

import { Divider } from './divider';

/** Rows on one rounded surface, with a divider between them. */
export function Group({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.group, { backgroundColor: colors.surface }]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: RADII.group },
});
