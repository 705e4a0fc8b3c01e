import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { SHARED_FILE_DIRECTORY, type SharingService } from './SharingService';
import type { FileStore } from '../files/FileService';

export function createDeviceSharing(cache: FileStore): SharingService {
  return {
    async shareLink({ url, title }) {
      // Android ignores `url`, and iOS builds its link preview only from `url`.
      await Share.share(Platform.OS === 'ios' ? { url, title } : { message: url, title });
    },

    async shareFile({ uri, fileName, mimeType }) {
      // The share sheet shows the name on disk. The recipient can still be reading the copy after
      // the sheet has closed, so it is deleted before the next share instead of after this one.
      const name = `${SHARED_FILE_DIRECTORY}/${fileName}`;
      await cache.deleteDirectory(SHARED_FILE_DIRECTORY);
      await cache.importFile(uri, name);
      await shareAsync(await cache.getUri(name), { mimeType, dialogTitle: fileName });
    },
  };
}
