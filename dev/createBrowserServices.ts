import type { Services } from '../src/api/services';

/** Stand-ins for the phone's services. A dialog with the text stands in for the share sheet. */
export function createBrowserServices(): Services {
  return {
    storage: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async key => localStorage.removeItem(key),
    },
    clipboard: { copyText: text => navigator.clipboard.writeText(text) },
    share: { shareText: async text => window.alert(text) },
    appearance: {
      setTheme: theme => {
        document.documentElement.style.colorScheme = theme === 'system' ? '' : theme;
      },
    },
    createId: () => crypto.randomUUID(),
    getCurrentTime: () => new Date(),
  };
}
