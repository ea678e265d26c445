/** Reads and writes one slice in the format that docs/storage.md describes. */
export interface Repository<State> {
  /** Rejects when the stored state is unavailable. It may then be called again. */
  load(): Promise<State>;
  /** Combines the stored state with the changes that were made before load finished. */
  merge(storedState: State, sessionState: State): State;
  /** Writes whatever differs from storage. Called only after load, and never concurrently. */
  save(state: State): Promise<void>;
}
