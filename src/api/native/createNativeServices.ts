import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Appearance, Share } from 'react-native';
import uuid from 'react-native-uuid';
import type { Services } from '../services';

/** Names the database file on the device. Renaming it would orphan the stored favorites. */
const DATABASE_NAME = 'molwright';

export function createNativeServices(): Services {
  return {
    storage: createAsyncStorage(DATABASE_NAME),
    clipboard: { copyText: async text => Clipboard.setString(text) },
    share: {
      shareText: async text => {
        await Share.share({ message: text });
      },
    },
    appearance: {
      setTheme: theme => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    },
    createId: () => uuid.v4(),
    getCurrentTime: () => new Date(),
  };
}
