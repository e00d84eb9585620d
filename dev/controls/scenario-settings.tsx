import { useSyncExternalStore, type ReactNode } from 'react';

import type { Scenario, StorageFault } from '../scenario/scenario';
import type { ScenarioController } from '../scenario/start-scenario';

import { ControlButton } from './control-button';
import { ControlSection, OptionSection } from './control-section';

const DAY_MS = 24 * 60 * 60 * 1000;

const LABELS = {
  sampleData: {
    freshInstall: 'Fresh install',
    noJobs: 'Set up, no jobs',
    threeJobs: 'Three jobs',
    fiveJobs: 'Five jobs',
    typicalYear: 'A typical year',
    fiveThousandJobs: '5,000 jobs',
    awkwardContent: 'Awkward content',
  },
  plan: { free: 'Free', pro: 'Pro', expired: 'Pro expired' },
  billingOutcome: {
    succeed: 'Succeed',
    slow: 'Slow',
    unreachable: 'Unreachable',
    refuse: 'Refuse',
    unavailable: 'Unavailable',
  },
  textSize: { normal: 'Normal', large: 'Large', largest: 'Largest' },
  notificationPermission: { undetermined: 'Not asked', granted: 'Granted', denied: 'Denied' },
  notificationPromptResponse: { granted: 'Allow', denied: 'Deny' },
  notificationFault: { none: 'Works', schedulingFails: 'Fails' },
  storageFault: {
    none: 'Works',
    writesFail: 'Writes fail',
    readsFail: 'Reads fail',
    slowRead: 'Slow read',
    corruptRecord: 'Corrupt one job',
    newerVersionRecord: 'Job from a newer version',
  },
  fileFault: {
    none: 'Work',
    pdfFails: 'PDF fails',
    exportFails: 'Export fails',
    shareFails: 'Sharing fails',
  },
};

export function ScenarioSettings({ controller }: { controller: ScenarioController }): ReactNode {
  const scenario = useSyncExternalStore(controller.subscribe, controller.getScenario);

  function updateScenario(changes: Partial<Scenario>): void {
    void controller.updateScenario(changes);
  }

  function restartWith(changes: Partial<Scenario>): void {
    void controller.updateScenario(changes).then(controller.restartApp);
  }

  function selectStorageFault(storageFault: StorageFault): void {
    // The app reads its storage only at launch.
    if (storageFault === 'none' || storageFault === 'writesFail') updateScenario({ storageFault });
    else restartWith({ storageFault });
  }

  return (
    <>
      <OptionSection
        title="Sample data"
        hint="Replaces the development data and restarts the app."
        labels={LABELS.sampleData}
        onSelect={(sampleData) => restartWith({ sampleData })}
      />
      <OptionSection
        title="Plan"
        labels={LABELS.plan}
        value={scenario.plan}
        onSelect={(plan) => updateScenario({ plan })}
      />
      <OptionSection
        title="Billing requests"
        labels={LABELS.billingOutcome}
        value={scenario.billingOutcome}
        onSelect={(billingOutcome) => updateScenario({ billingOutcome })}
      />
      <OptionSection
        title="Storage"
        hint="The last four restart the app. The last two need a stored job."
        labels={LABELS.storageFault}
        value={scenario.storageFault}
        onSelect={selectStorageFault}
      />
      <OptionSection
        title="Files"
        labels={LABELS.fileFault}
        value={scenario.fileFault}
        onSelect={(fileFault) => updateScenario({ fileFault })}
      />
      {controller.isBrowser && (
        <>
          <OptionSection
            title="Text size"
            labels={LABELS.textSize}
            value={scenario.textSize}
            onSelect={(textSize) => restartWith({ textSize })}
          />
          <OptionSection
            title="Notification permission"
            labels={LABELS.notificationPermission}
            value={scenario.notificationPermission}
            onSelect={(notificationPermission) => updateScenario({ notificationPermission })}
          />
          <OptionSection
            title="Answer to the permission prompt"
            labels={LABELS.notificationPromptResponse}
            value={scenario.notificationPromptResponse}
            onSelect={(response) => updateScenario({ notificationPromptResponse: response })}
          />
        </>
      )}
      <OptionSection
        title="Notification scheduling"
        labels={LABELS.notificationFault}
        value={scenario.notificationFault}
        onSelect={(notificationFault) => updateScenario({ notificationFault })}
      />
      <ControlSection title="Clock" hint={`Days ahead: ${scenario.clockOffsetMs / DAY_MS}`}>
        {[1, 7, 30].map((dayCount) => (
          <ControlButton
            key={dayCount}
            label={`+${dayCount}`}
            onPress={() =>
              updateScenario({ clockOffsetMs: scenario.clockOffsetMs + dayCount * DAY_MS })
            }
          />
        ))}
        <ControlButton label="Reset" onPress={() => updateScenario({ clockOffsetMs: 0 })} />
      </ControlSection>
    </>
  );
}
