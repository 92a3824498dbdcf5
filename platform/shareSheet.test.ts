import {nativeModule} from '../test/phone/nativeModule';

const {open} = nativeModule('RNShare', {open: jest.fn(), isBase64File: async () => false});
const {shareSheet} = jest.requireActual('./shareSheet');

const FILE = {path: '/cache/documents/export.json', name: 'export.json', mimeType: 'application/json'};

test('a file is shared by its file:// address, with its type', async () => {
  open.mockResolvedValue({success: true});
  expect(await shareSheet.share(FILE)).toBe('shared');
  expect(open.mock.lastCall[0]).toMatchObject({url: 'file:///cache/documents/export.json', type: 'application/json'});
});

test('closing the sheet is no error, and does not count as shared', async () => {
  open.mockResolvedValue({success: false, message: 'CANCELED'});
  expect(await shareSheet.share(FILE)).toBe('cancelled');
});
