interface Emitter<Value> {
  emit(value: Value): void;
  /** Returns the unsubscribe function. */
  subscribe(listener: (value: Value) => void): () => void;
}

export function createEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

type Subscribe<Value> = Emitter<Value>['subscribe'];

/** Returns a subscribe function whose listener receives the events of all `sources`. */
export function mergeSubscriptions<Value>(...sources: Subscribe<Value>[]): Subscribe<Value> {
  return (listener) => {
    const unsubscribeFunctions = sources.map((subscribe) => subscribe(listener));
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
