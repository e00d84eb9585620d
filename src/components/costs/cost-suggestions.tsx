import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CostKind } from '@/lib/jobs/cost-line';
import { formatUnitCost } from '@/lib/money/format-money';
import type { SavedCost } from '@/lib/saved-costs/saved-cost';
import { suggestSavedCosts } from '@/lib/saved-costs/saved-cost-search';
import { useServices } from '@/services/services-context';
import { useAppSelector } from '@/store/hooks';
import { selectSavedCosts } from '@/store/saved-costs/saved-cost-selectors';
import { RADII, useTheme } from '@/theme';

import { ChipScroller } from '../ui/chip-scroller';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

interface CostSuggestionsProps {
  kind: CostKind;
  description: string;
  currency: string;
  onSelect: (savedCost: SavedCost) => void;
}

export function CostSuggestions({ onSelect, ...query }: CostSuggestionsProps): ReactElement | null {
  const { locale } = useServices();
  const { colors } = useTheme();
  const suggestions = suggestSavedCosts(useAppSelector(selectSavedCosts), query);
  if (suggestions.length === 0) return null;

  return (
    <ChipScroller>
      {suggestions.map((savedCost) => {
        const unitCost = formatUnitCost(savedCost.unitCost, savedCost.currency, locale);
        return (
          <Touchable
            key={savedCost.id}
            aria-label={`Use ${savedCost.description}, ${unitCost}`}
            onPress={() => onSelect(savedCost)}
            style={[styles.chip, { backgroundColor: colors.surfaceVariant }]}
          >
            <Icon icon={History} size={16} />
            <Text variant="label" numberOfLines={1} style={styles.description}>
              {savedCost.description}
            </Text>
            <Text variant="secondary">{unitCost}</Text>
          </Touchable>
        );
      })}
    </ChipScroller>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginRight: 8,
    paddingHorizontal: 12,
    borderRadius: RADII.input,
  },
  description: { maxWidth: 200 },
});
