import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, useTheme, type ColorName } from '@/theme';

import { Icon } from './icon';

interface IconTileProps {
  icon: LucideIcon;
  color: ColorName;
  backgroundColor: ColorName;
}

export function IconTile({ icon, color, backgroundColor }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: colors[backgroundColor] }]}>
      <Icon icon={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: RADII.input,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
