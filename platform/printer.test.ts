import RNPrint from 'react-native-print';

import {printer} from './printer';

jest.mock('react-native-print', () => ({print: jest.fn()}));

const FILE = {path: '/cache/documents/receipt-7.pdf', name: 'receipt-7.pdf', mimeType: 'application/pdf'};

test('the printer gets a bare path, and cancelling is no error', async () => {
  RNPrint.print.mockResolvedValue(null);
  await expect(printer.print(FILE)).resolves.toBeUndefined();
  expect(RNPrint.print).toHaveBeenCalledWith({filePath: FILE.path, jobName: 'receipt-7.pdf'});
});

test('a failure to print is passed on', async () => {
  RNPrint.print.mockRejectedValue(new Error('File not found'));
  await expect(printer.print(FILE)).rejects.toThrow('File not found');
});
