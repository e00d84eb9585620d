import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { Screen } from './screen';
import { Text } from './text';

interface TabScreenLayoutProps {
  title: string;
  headerAccessory?: ReactNode;
  /** A `ScreenBody` or a list. */
  children: ReactNode;
}

export function TabScreenLayout({
  title,
  headerAccessory,
  children,
}: TabScreenLayoutProps): ReactElement {
  return (
    <Screen>
      <View style={styles.header}>
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        {headerAccessory}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: SPACING.screen,
  },
});
