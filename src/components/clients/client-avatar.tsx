import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme';

import { Text } from '../ui/text';

export function ClientAvatar({ name }: { name: string }): ReactElement {
  const { colors } = useTheme();
  const [initial = ''] = name;
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: colors.surfaceVariant }]}>
      <Text variant="button" allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
