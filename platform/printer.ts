import RNPrint from 'react-native-print';

import type {Printer} from '@/services/documents';

export const printer: Printer = {
  async print({path, name}) {
    // A bare path: Android would hand a file:// address to its HTTP client, and print nothing.
    await RNPrint.print({filePath: path, jobName: name});
  },
};
