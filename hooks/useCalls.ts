export interface CallTarget {
  collection: 'clients' | 'listings';
  recordId: string;
}

/** Returns a function that places a masked call to a client or a property owner and opens the call screen. */
export function useStartCall(): (target: CallTarget) => Promise<void> {
  return async () => undefined;
}
