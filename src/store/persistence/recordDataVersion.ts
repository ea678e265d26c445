import * as v from 'valibot';
import { loadCatalog } from '../../api/catalog/loadCatalog';
import { dataVersionRecorded } from '../storageSlice';
import type { AppThunk } from '../types';
import { dataVersionSchema } from './schemas';
import { parseJson } from './storedDocument';

const STORAGE_KEY = 'dataVersion';

/** Stores the version of the bundled data, and the time, on the first launch that has it. */
export function recordDataVersion(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage, getCurrentTime }) => {
    const version = loadCatalog().dataVersion;
    try {
      const storedRecord = parseJson((await storage.getItem(STORAGE_KEY)) ?? '');
      if (!v.is(dataVersionSchema, storedRecord) || storedRecord.version < version) {
        const record = { version, loadedAt: getCurrentTime().toISOString() };
        await storage.setItem(STORAGE_KEY, JSON.stringify(record));
        dispatch(dataVersionRecorded(record));
      } else if (storedRecord.version === version) {
        dispatch(dataVersionRecorded(storedRecord));
      }
    } catch {
      // The record holds no user data and the catalog does not depend on it. The next launch retries.
    }
  };
}
