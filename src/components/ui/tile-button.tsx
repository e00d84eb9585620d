import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, useTheme, type ColorName } from '@/theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface TileButtonProps {
  icon: LucideIcon;
  label: string;
  /** Defaults to `label`. */
  accessibleName?: string;
  iconColor?: ColorName;
  /** Puts the icon above the label instead of beside it. */
  isVertical?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A flat action on its own surface, for use in `Columns`. */
export function TileButton({
  icon,
  label,
  accessibleName = label,
  iconColor,
  isVertical = false,
  isDisabled = false,
  onPress,
}: TileButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={accessibleName}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.tile,
        isVertical ? styles.vertical : styles.horizontal,
        { backgroundColor: colors.surface },
      ]}
    >
      <Icon icon={icon} color={iconColor} size={isVertical ? 22 : 18} />
      <Text variant="label" align={isVertical ? 'center' : 'left'}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', borderRadius: RADII.button },
  horizontal: { flexDirection: 'row', justifyContent: 'flex-start', gap: 8, paddingHorizontal: 14 },
  vertical: { gap: 4, paddingVertical: 12, paddingHorizontal: 4 },
});
