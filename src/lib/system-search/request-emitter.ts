type RequestListener = (href: string) => void;

interface RequestEmitter {
  /** Without a listener, the most recent `href` is buffered for the next one that subscribes. */
  emitRequest(href: string): void;
  subscribeToRequests(listener: RequestListener): () => void;
}

export function createRequestEmitter(): RequestEmitter {
  const listeners = new Set<RequestListener>();
  let bufferedHref: string | null = null;

  function emitRequest(href: string): void {
    bufferedHref = listeners.size === 0 ? href : null;
    for (const listener of [...listeners]) listener(href);
  }

  function subscribeToRequests(listener: RequestListener): () => void {
    listeners.add(listener);
    if (bufferedHref !== null) emitRequest(bufferedHref);
    return () => {
      listeners.delete(listener);
    };
  }

  return { emitRequest, subscribeToRequests };
}
