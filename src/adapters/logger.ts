import type { Logger } from '@/services/logger';

export const consoleLogger: Logger = {
  logError(operation, error) {
    // The caller has handled the error; console.error would report it as a crash in development.
    console.warn(`${operation} failed`, error);
  },
};
