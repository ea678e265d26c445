import type { Storage } from '../src/api/services';

export interface MemoryStorage extends Storage {
  values: Map<string, string>;
  faults: { isReadFailing: boolean; isWriteFailing: boolean; delayMs: number };
}

export function createMemoryStorage(initialValues: Record<string, string> = {}): MemoryStorage {
  const values = new Map(Object.entries(initialValues));
  const faults = { isReadFailing: false, isWriteFailing: false, delayMs: 0 };

  async function applyFaults(isFailing: boolean, key: string) {
    if (faults.delayMs > 0) {
      await new Promise(resolve => setTimeout(resolve, faults.delayMs));
    }
    if (isFailing) {
      throw new Error(`Storage access failed for key "${key}"`);
    }
  }

  return {
    values,
    faults,
    async getItem(key) {
      await applyFaults(faults.isReadFailing, key);
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      await applyFaults(faults.isWriteFailing, key);
      values.set(key, value);
    },
    async removeItem(key) {
      await applyFaults(faults.isWriteFailing, key);
      values.delete(key);
    },
  };
}
