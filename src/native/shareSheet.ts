import Share from 'react-native-share';
import type { ShareSheet } from '../shared/application/ports/files';

export const shareSheet: ShareSheet = {
  async shareFile({ uri, mediaType }) {
    // No `filename`: on Android the library would append it to the file's own path.
    await Share.open({ url: uri, type: mediaType, failOnCancel: false });
  },

  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
    return 'shared';
  },
};
