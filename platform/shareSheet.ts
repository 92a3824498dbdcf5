import Share from 'react-native-share';

import type {ShareSheet} from '@/services/documents';

export const shareSheet: ShareSheet = {
  async share({path, mimeType}) {
    const {success} = await Share.open({url: `file://${path}`, type: mimeType, failOnCancel: false});
    return success ? 'shared' : 'cancelled';
  },
};
