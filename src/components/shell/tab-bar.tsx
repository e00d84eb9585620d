import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme';

import { Icon } from '../ui/icon';
import { RaisedTouchable } from '../ui/raised-touchable';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

/** iOS has no trait for a tab, so VoiceOver would not announce one as a control. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();

  function renderTab(routeName: string, label: string, icon: LucideIcon): ReactElement {
    const isSelected = state.routes[state.index]?.name === routeName;
    return (
      <Touchable
        role={TAB_ROLE}
        aria-label={label}
        aria-selected={isSelected}
        onPress={() => navigation.navigate(routeName)}
        style={styles.tab}
      >
        {/* Android draws a background with square corners if it is added after mounting. */}
        <View
          style={[
            styles.pill,
            { backgroundColor: isSelected ? colors.actionBackground : colors.surface },
          ]}
        >
          <Icon icon={icon} color={isSelected ? 'actionText' : 'textSecondary'} size={22} />
        </View>
        <Text
          variant="caption"
          color={isSelected ? 'textPrimary' : 'textSecondary'}
          maxFontSizeMultiplier={1.15}
        >
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderTopColor: colors.divider,
          paddingBottom: Math.max(insets.bottom, 8),
        },
      ]}
    >
      {renderTab('index', 'Jobs', ClipboardList)}
      {renderTab('clients', 'Clients', Users)}
      <View style={styles.newJobColumn}>
        <RaisedTouchable
          aria-label="New job"
          backgroundColor="actionBackground"
          onPress={() => router.navigate('/jobs/new')}
          style={styles.newJobButton}
        >
          <Icon icon={Plus} color="actionText" size={26} />
        </RaisedTouchable>
      </View>
      {renderTab('insights', 'Insights', ChartColumn)}
      {renderTab('settings', 'Settings', Settings)}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingTop: 8, paddingHorizontal: 6, borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 3 },
  pill: { width: 56, height: 32, borderRadius: 16, alignItems: 'center', justifyContent: 'center' },
  newJobColumn: { flex: 1, alignItems: 'center' },
  newJobButton: { width: 56, alignItems: 'center', justifyContent: 'center' },
});
