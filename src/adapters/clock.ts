import type { Clock } from '@/services/clock';

export const systemClock: Clock = {
  getCurrentTime: () => new Date(),
  // React Native runs setImmediate callbacks as microtasks, which would not let input through.
  yieldToEventLoop: () => new Promise((resolve) => setTimeout(resolve, 0)),
};
