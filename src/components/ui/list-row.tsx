import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ColorName } from '@/theme';

import { Amount } from './amount';
import { Row } from './row';
import { Text } from './text';

/** Below this width of the title, at a font scale of 1, the amount moves to its own line. */
const MIN_TITLE_WIDTH = 100;

interface ListRowProps {
  title: string;
  subtitle?: string;
  amount?: string;
  amountColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  amount,
  amountColor,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const maxLineCount = Math.max(2, Math.round(2 * fontScale));
  return (
    <Row label={[title, subtitle, amount].filter(Boolean).join(', ')} onPress={onPress}>
      {leading}
      <View style={styles.content}>
        <View style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <Text variant="bodyStrong" numberOfLines={maxLineCount}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" color="textSecondary" numberOfLines={maxLineCount}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {amount !== undefined && <Amount color={amountColor}>{amount}</Amount>}
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  titles: { flexGrow: 1, flexShrink: 1 },
});
