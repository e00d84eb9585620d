import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getFieldError } from '@/lib/forms/form-result';
import { MARGIN_RULE, parseNumberField } from '@/lib/forms/number-fields';
import { formatPercent } from '@/lib/numbers/format-number';
import { convertMarginToMarkup } from '@/lib/pricing/estimate';
import { useServices } from '@/services/services-context';

import { Card } from '../ui/card';
import { FieldMessage } from '../ui/field-message';
import { Figure } from '../ui/figure';
import { InlineNumberInput } from '../ui/inline-number-input';
import { Text } from '../ui/text';

import { MarginRuler } from './margin-ruler';

const MIN_TITLE_WIDTH = 120;

interface MarginCardProps {
  marginText: string;
  onMarginChange: (marginText: string) => void;
  /** Formatted. */
  suggestedPrice: string;
  children?: ReactNode;
}

/** The target margin, typed or dragged, and the price that reaches it. */
export function MarginCard({
  marginText,
  onMarginChange,
  suggestedPrice,
  children,
}: MarginCardProps): ReactElement {
  const { locale } = useServices();
  const { fontScale } = useWindowDimensions();
  const result = parseNumberField(marginText, MARGIN_RULE, locale.decimalSeparator);
  const marginPct = 'value' in result ? result.value : null;
  // The ruler stays where it was while the typed margin is invalid.
  const [rulerPct, setRulerPct] = useState(marginPct ?? 0);
  if (marginPct !== null && marginPct !== rulerPct) setRulerPct(marginPct);
  const markupPct = marginPct === null ? null : convertMarginToMarkup(marginPct);

  return (
    <Card>
      <View style={styles.header}>
        <View style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <Text variant="bodyStrong">Target margin</Text>
          <FieldMessage
            error={getFieldError(result)}
            hint={`Same as a ${formatPercent(markupPct, locale)} markup`}
          />
        </View>
        <InlineNumberInput
          label="Target margin"
          suffix="%"
          minLength={3}
          value={marginText}
          isInvalid={marginPct === null}
          onChangeText={onMarginChange}
        />
      </View>
      <MarginRuler marginPct={rulerPct} onChange={(pct) => onMarginChange(String(pct))} />
      <View accessible aria-label={`Suggested price, ${suggestedPrice}`}>
        <Text variant="label" color="textSecondary">
          Suggested price
        </Text>
        <Figure variant="figure">{suggestedPrice}</Figure>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 12 },
  titles: { flexGrow: 1, flexShrink: 1 },
});
