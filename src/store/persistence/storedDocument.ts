import * as v from 'valibot';
import type { Storage } from '../../api/services';

const FORMAT_VERSION = 1;

const documentSchema = v.looseObject({ version: v.pipe(v.number(), v.minValue(1)) });

export type DocumentFields = Record<string, unknown>;

export class NewerFormatError extends Error {
  constructor(key: string, version: number) {
    super(`Key "${key}" has format version ${version}; expected at most ${FORMAT_VERSION}`);
  }
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns null when text, the value of key, is corrupt. Throws when its format is newer. */
export function parseDocument(key: string, text: string): DocumentFields | null {
  const json = parseJson(text);
  if (!v.is(documentSchema, json)) {
    return null;
  }
  if (json.version > FORMAT_VERSION) {
    throw new NewerFormatError(key, json.version);
  }
  return json;
}

export function serializeDocument(fields: object): string {
  return JSON.stringify({ version: FORMAT_VERSION, ...fields });
}

/** Copies text to the first free backup key, unless an earlier backup already holds it. */
export async function backUpText(storage: Storage, key: string, text: string): Promise<void> {
  for (let backupNumber = 1; ; backupNumber += 1) {
    const backupKey = `${key}.backup.${backupNumber}`;
    const backupText = await storage.getItem(backupKey);
    if (backupText === text) {
      return;
    }
    if (backupText === null) {
      return storage.setItem(backupKey, text);
    }
  }
}

/** Validates each element of an array on its own. Anything but an array has no valid entries. */
export function parseEntries<Entry>(
  schema: v.GenericSchema<unknown, Entry>,
  candidates: unknown,
): { entries: Entry[]; isDamaged: boolean } {
  if (!Array.isArray(candidates)) {
    return { entries: [], isDamaged: true };
  }
  const entries = candidates.flatMap(candidate => {
    const result = v.safeParse(schema, candidate);
    return result.success ? [result.output] : [];
  });
  return { entries, isDamaged: entries.length < candidates.length };
}
