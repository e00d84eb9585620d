import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, useTheme } from '@/theme';

import { BaseInput } from './base-input';
import { Icon } from './icon';
import { IconButton } from './icon-button';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (query: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.surfaceVariant }]}>
      <Icon icon={Search} color="textSecondary" />
      <BaseInput
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          color="textSecondary"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    borderRadius: RADII.button,
  },
});
