import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { InsightsPeriod } from '@/lib/insights/insights';
import { RADII, useTheme } from '@/theme';

import { Group } from '../ui/group';
import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { useSheet } from '../ui/use-sheet';

const PERIODS: InsightsPeriod[] = ['allTime', 'twelveMonths', 'thisMonth'];
const PERIOD_LABELS: Record<InsightsPeriod, string> = {
  allTime: 'All time',
  twelveMonths: '12 months',
  thisMonth: 'This month',
};

interface PeriodPickerProps {
  period: InsightsPeriod;
  onChange: (period: InsightsPeriod) => void;
}

export function PeriodPicker({ period, onChange }: PeriodPickerProps): ReactElement {
  const { colors } = useTheme();
  const sheet = useSheet();
  return (
    <>
      <Touchable
        aria-label={`Period, ${PERIOD_LABELS[period]}`}
        onPress={sheet.openSheet}
        style={[styles.button, { backgroundColor: colors.surface }]}
      >
        <Text variant="label">{PERIOD_LABELS[period]}</Text>
        <Icon icon={ChevronDown} size={16} />
      </Touchable>
      <Sheet controller={sheet} title="Period">
        <Group>
          {PERIODS.map((option) => (
            <ListRow
              key={option}
              title={PERIOD_LABELS[option]}
              trailing={option === period && <Icon icon={Check} color="successText" />}
              onPress={() => sheet.closeSheet(() => onChange(option))}
            />
          ))}
        </Group>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADII.input,
  },
});
