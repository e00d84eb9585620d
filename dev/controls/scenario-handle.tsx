import { useState, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import type { ScenarioController } from '../scenario/start-scenario';

import { CONTROL_COLORS } from './control-colors';
import { ScenarioPanel } from './scenario-panel';

/** A tab on the right edge of the screen that opens the scenario controls. */
export function ScenarioHandle({ controller }: { controller: ScenarioController }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = (): void => setIsOpen(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label="Scenario controls"
        hitSlop={{ left: 8 }}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      />
      <Modal visible={isOpen} animationType="slide" onRequestClose={closePanel}>
        <SafeAreaProvider>
          <SafeAreaView style={styles.safeArea}>
            <ScenarioPanel controller={controller} onClose={closePanel} />
          </SafeAreaView>
        </SafeAreaProvider>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '42%',
    right: 0,
    width: 12,
    height: 56,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: CONTROL_COLORS.selectedBackground,
    opacity: 0.8,
  },
  safeArea: { flex: 1, backgroundColor: CONTROL_COLORS.background },
});
