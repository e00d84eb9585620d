import type { Services } from '@/services/services';

import type { Scenario } from './scenario';

const SLOW_READ_MS = 8_000;

type FaultName = Scenario['storageFault' | 'fileFault' | 'notificationFault'];

/** Wraps `services` so that each call fails while the current scenario selects its fault. */
export function injectFaults(services: Services, getScenario: () => Scenario): Services {
  const { storage, printer, files, notifications } = services;

  function throwIfSelected(fault: FaultName): void {
    const { storageFault, fileFault, notificationFault } = getScenario();
    if ([storageFault, fileFault, notificationFault].includes(fault)) {
      throw new Error(`Simulated fault "${fault}"`);
    }
  }

  function rejectOnFault<Args extends unknown[], Result>(
    fault: FaultName,
    operation: (...args: Args) => Promise<Result>,
  ): (...args: Args) => Promise<Result> {
    return async (...args) => {
      throwIfSelected(fault);
      return operation(...args);
    };
  }

  return {
    ...services,
    storage: {
      async getAllKeys() {
        if (getScenario().storageFault === 'slowRead') {
          await new Promise((resolve) => setTimeout(resolve, SLOW_READ_MS));
        }
        throwIfSelected('readsFail');
        return storage.getAllKeys();
      },
      multiGet: rejectOnFault('readsFail', storage.multiGet),
      multiSet: rejectOnFault('writesFail', storage.multiSet),
      multiRemove: rejectOnFault('writesFail', storage.multiRemove),
    },
    printer: {
      createPdf: rejectOnFault('pdfFails', printer.createPdf),
      printHtml: rejectOnFault('pdfFails', printer.printHtml),
    },
    files: {
      ...files,
      createExportFile(fileName) {
        throwIfSelected('exportFails');
        return files.createExportFile(fileName);
      },
      shareFile: rejectOnFault('shareFails', files.shareFile),
    },
    notifications: {
      ...notifications,
      scheduleNotification: rejectOnFault('schedulingFails', notifications.scheduleNotification),
    },
  };
}
