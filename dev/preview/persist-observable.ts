import type { Observable } from '../fakes/observable';

/** Restores `observable` from localStorage, and stores each change. */
export function persistObservable<State>(key: string, observable: Observable<State>): Observable<State> {
  const storedJson = localStorage.getItem(key);
  if (storedJson) observable.set(JSON.parse(storedJson) as State);
  observable.subscribe(() => localStorage.setItem(key, JSON.stringify(observable.get())));
  return observable;
}
