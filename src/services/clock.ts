export interface Clock {
  getCurrentTime(): Date;
  /** Resolves in a later task of the event loop, so that input and rendering can run first. */
  yieldToEventLoop(): Promise<void>;
}
