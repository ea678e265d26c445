export interface Storage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Everything that the app needs from its host. Each entry point passes its own. */
export interface Services {
  storage: Storage;
  clipboard: { copyText(text: string): Promise<void> };
  share: { shareText(text: string): Promise<void> };
  createId(): string;
  getCurrentTime(): Date;
}
