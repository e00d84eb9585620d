import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';

import type { ScenarioController } from '../scenario/start-scenario';

import { ControlButton } from './control-button';
import { CONTROL_COLORS } from './control-colors';
import { ScenarioEvents } from './scenario-events';
import { ScenarioSettings } from './scenario-settings';

interface ScenarioPanelProps {
  controller: ScenarioController;
  onClose?: () => void;
}

export function ScenarioPanel({ controller, onClose }: ScenarioPanelProps): ReactNode {
  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <Text role="heading" style={styles.title}>
          Scenario
        </Text>
        <ControlButton label="Restart app" onPress={() => void controller.restartApp()} />
        {onClose && <ControlButton label="Close" onPress={onClose} />}
      </View>
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <ScenarioSettings controller={controller} />
        <ScenarioEvents controller={controller} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, backgroundColor: CONTROL_COLORS.background },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6, padding: 16 },
  title: { flex: 1, fontSize: 20, fontWeight: '700', color: CONTROL_COLORS.text },
  content: { gap: 18, paddingHorizontal: 16, paddingBottom: 32 },
});
