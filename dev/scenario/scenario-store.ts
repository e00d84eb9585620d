import AsyncStorage from '@react-native-async-storage/async-storage';

import { createEmitter } from './emitter';
import { DEFAULT_SCENARIO, SCENARIO_STORAGE_KEY, type Scenario } from './scenario';

export interface ScenarioStore {
  getScenario(): Scenario;
  updateScenario(changes: Partial<Scenario>): Promise<void>;
  subscribe(listener: (scenario: Scenario) => void): () => void;
}

export async function loadScenarioStore(): Promise<ScenarioStore> {
  const storedJson = await AsyncStorage.getItem(SCENARIO_STORAGE_KEY);
  let scenario: Scenario = { ...DEFAULT_SCENARIO, ...JSON.parse(storedJson ?? '{}') };
  const emitter = createEmitter<Scenario>();

  return {
    getScenario: () => scenario,
    subscribe: emitter.subscribe,
    updateScenario(changes) {
      scenario = { ...scenario, ...changes };
      emitter.emit(scenario);
      return AsyncStorage.setItem(SCENARIO_STORAGE_KEY, JSON.stringify(scenario));
    },
  };
}
