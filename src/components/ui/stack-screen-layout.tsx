import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './icon-button';
import { navigateBack } from './navigate-back';
import { Screen } from './screen';
import { Text } from './text';

interface StackScreenLayoutProps {
  title?: string;
  /** Shows Close instead of Back, for a task that can be abandoned. */
  isModal?: boolean;
  actions?: ReactNode;
  onBack?: () => void;
  /** A `ScreenBody` or a list. */
  children: ReactNode;
}

export function StackScreenLayout({
  title,
  isModal = false,
  actions,
  onBack = navigateBack,
  children,
}: StackScreenLayoutProps): ReactElement {
  return (
    <Screen>
      <View style={styles.header}>
        <IconButton
          icon={isModal ? X : ChevronLeft}
          label={isModal ? 'Close' : 'Back'}
          onPress={onBack}
        />
        <View style={styles.title}>
          {title && (
            <Text role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.5}>
              {title}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4 },
  title: { flex: 1, paddingRight: 12 },
});
