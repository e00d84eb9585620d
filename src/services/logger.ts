export interface Logger {
  /** Writes to the device log only. `operation` names what failed, such as "indexJobs". */
  logError(operation: string, error: unknown): void;
}
