import {existsSync, readFileSync, writeFileSync} from 'node:fs';

import RNFS from 'react-native-fs';
import {generatePDF} from 'react-native-html-to-pdf';

import {onPlatform} from '../test/phone/onPlatform';
import {createFiles} from './files';
import {pdf} from './pdf';

jest.mock('react-native-fs', () => jest.requireActual('../test/phone/disk'));
jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));

const filePath = `${RNFS.TemporaryDirectoryPath}/PDF_48151623.pdf`;

async function convert({html}) {
  writeFileSync(filePath, html);
  return {filePath, numberOfPages: '2'};
}

const create = (details = {}) => pdf.create({name: 'receipt-7', html: 'page', widthPt: 420, heightPt: 595, ...details});

beforeEach(() => void generatePDF.mockReset().mockImplementation(convert));
afterEach(() => void jest.useRealTimers());

test.each([
  ['A4', 595, 842, 842],
  ['A5', 420, 595, 595],
  ['a roll', 227, 612.2, 613],
])('%s is asked for in whole points, white, with no margin of its own', async (_, widthPt, heightPt, height) => {
  await create({widthPt, heightPt});
  expect(generatePDF).toHaveBeenCalledWith({html: 'page', width: widthPt, height, padding: 0, bgColor: '#FFFFFF'});
});

test('on iOS the page is as wide as the paper, so that WebKit does not enlarge it', async () => {
  onPlatform('ios');
  const {file} = await create({html: '<head></head><body></body>'});
  expect(readFileSync(file.path, 'utf8')).toBe('<head><style>html{min-width:420pt}</style></head><body></body>');
});

test('the PDF gets its own name, replaces an earlier one, and goes when the files are wiped', async () => {
  await create({html: 'too short'});
  const {file, pages} = await create({html: 'longer'});
  expect(pages).toBe(2);
  expect(file).toMatchObject({name: 'receipt-7.pdf', path: expect.stringMatching(/\/receipt-7\.pdf$/)});
  expect(readFileSync(file.path, 'utf8')).toBe('longer');

  await createFiles('').removeAll();
  expect([filePath, file.path].filter(existsSync)).toEqual([]);
});

test('a second PDF waits for the first, until that one has hung for too long', async () => {
  jest.useFakeTimers();
  generatePDF.mockReturnValueOnce(new Promise(() => undefined));
  const both = Promise.allSettled([create(), create({name: 'card-1058'})]);

  await jest.advanceTimersByTimeAsync(30_000);
  expect(generatePDF).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(5_000);
  expect(await both).toMatchObject([{reason: {name: 'TimeoutError'}}, {value: {file: {name: 'card-1058.pdf'}}}]);
});

test.each(['android', 'ios'])('a font is read from where the %s build puts it', async system => {
  onPlatform(system);
  expect(await pdf.font('Vazirmatn-Bold')).toBe(readFileSync('assets/fonts/Vazirmatn-Bold.ttf', 'base64'));
});
