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
  /** Sets the theme of the parts that the system draws, such as the keyboard and the share sheet. */
  appearance: { setTheme(theme: 'system' | 'light' | 'dark'): void };
  createId(): string;
  getCurrentTime(): Date;
}
