import type { Storage } from '../../api/services';
import {
  backUpText,
  parseDocument,
  serializeDocument,
  type DocumentFields,
} from './storedDocument';
import type { Repository } from './types';

/** Describes a slice that is small enough for a single storage key. */
export interface DocumentFormat<State> {
  key: string;
  emptyState: State;
  decode(fields: DocumentFields): { state: State; isDamaged: boolean };
  encode(state: State): object;
  merge: Repository<State>['merge'];
}

export function createDocumentRepository<State>(
  storage: Storage,
  { key, emptyState, decode, encode, merge }: DocumentFormat<State>,
): Repository<State> {
  /** What storage is known to hold. Null forces the next write. */
  let savedText: string | null = null;
  let damagedText: string | null = null;

  function decodeText(text: string | null): { state: State; isDamaged: boolean } {
    const fields = text === null ? null : parseDocument(key, text);
    return fields ? decode(fields) : { state: emptyState, isDamaged: text !== null };
  }

  return {
    merge,
    async load() {
      const text = await storage.getItem(key);
      const { state, isDamaged } = decodeText(text);
      damagedText = isDamaged ? text : null;
      savedText = isDamaged ? null : serializeDocument(encode(state));
      return state;
    },
    async save(state) {
      const text = serializeDocument(encode(state));
      if (text === savedText) {
        return;
      }
      if (damagedText !== null) {
        await backUpText(storage, key, damagedText);
        damagedText = null;
      }
      savedText = null;
      await storage.setItem(key, text);
      savedText = text;
    },
  };
}
