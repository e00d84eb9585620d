import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme';

import { Icon } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.button}>
      <Icon icon={icon} color={color} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
