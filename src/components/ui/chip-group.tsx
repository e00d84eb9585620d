import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/services/services-context';
import { RADII, useTheme } from '@/theme';

import { ChipScroller } from './chip-scroller';
import { Text } from './text';
import { Touchable } from './touchable';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  count?: number;
}

interface ChipGroupProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: ChipOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Fills the width, and wraps onto more lines instead of scrolling. */
  isWrapped?: boolean;
}

/** A single choice among a few options. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  isWrapped = false,
}: ChipGroupProps<Value>): ReactElement {
  const { colors } = useTheme();
  const { haptics } = useServices();

  const chips = (
    <View role="radiogroup" aria-label={label} style={[styles.group, isWrapped && styles.wrapped]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={
              option.count === undefined ? option.label : `${option.label}, ${option.count}`
            }
            onPress={() => {
              haptics.playFeedback('selection');
              onChange(option.value);
            }}
            style={[
              styles.chip,
              isWrapped && styles.fillingChip,
              { backgroundColor: isSelected ? colors.textPrimary : colors.surface },
            ]}
          >
            <Text variant="label" color={isSelected ? 'screenBackground' : 'textPrimary'}>
              {option.label}
            </Text>
            {option.count !== undefined && (
              <Text variant="secondary" color={isSelected ? 'screenBackground' : 'textSecondary'}>
                {option.count}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
  return isWrapped ? chips : <ChipScroller>{chips}</ChipScroller>;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: 8 },
  wrapped: { flexWrap: 'wrap', gap: 6 },
  fillingChip: { flexGrow: 1, paddingHorizontal: 6 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADII.input,
  },
});
