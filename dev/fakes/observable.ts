/** A fake's state, which tests and the control panel read, set and watch. */
export interface Observable<State> {
  get(): State;
  set(state: State): void;
  subscribe(listener: () => void): () => void;
}

export function createObservable<State>(initialState: State): Observable<State> {
  let state = initialState;
  const listeners = new Set<() => void>();
  return {
    get: () => state,
    set(nextState) {
      state = nextState;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
