import type { Storage } from 'redux-persist';

export function createMemoryStorage(): Storage {
  const values = new Map<string, string>();
  return {
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => values.set(key, value),
    removeItem: async (key: string) => values.delete(key),
  };
}
