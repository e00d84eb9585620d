import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADII, useTheme, type ColorName } from '@/theme';

import { Icon } from './icon';
import { RaisedTouchable } from './raised-touchable';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANT_COLORS = {
  primary: { text: 'actionText', background: 'actionBackground' },
  secondary: { text: 'textPrimary', background: 'surfaceVariant' },
  destructive: { text: 'errorText', background: 'errorSurface' },
  link: { text: 'successText', background: null },
} satisfies Record<string, { text: ColorName; background: ColorName | null }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { text, background } =
    VARIANT_COLORS[isDisabled && variant === 'primary' ? 'secondary' : variant];
  const controlProps = {
    'aria-label': label,
    'aria-busy': isBusy,
    disabled: isBusy || isDisabled,
    onPress,
  };
  const content = (
    <>
      {isBusy && <ActivityIndicator color={colors[text]} />}
      {icon && !isBusy && <Icon icon={icon} color={text} />}
      <Text variant="button" color={text} align="center">
        {label}
      </Text>
    </>
  );

  if (variant === 'primary' && !isDisabled) {
    return (
      <RaisedTouchable backgroundColor="actionBackground" style={styles.button} {...controlProps}>
        {content}
      </RaisedTouchable>
    );
  }
  return (
    <Touchable
      style={[styles.button, background && { backgroundColor: colors[background] }]}
      {...controlProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.button,
  },
});
