import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { impactAsync } from 'expo-haptics';
import { printAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { startDevice } from './device';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), Orientation: { landscape: 'landscape' } }));
jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(), ImpactFeedbackStyle: { Light: 'light' } }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ regionCode: 'US' }] }));

const coded = (code) => Object.assign(new Error(code), { code });
const bytes = new Uint8Array([37, 80, 68, 70]);
const file = { name: 'temari-菊.pdf', mimeType: 'application/pdf', bytes };
const contentOf = async (uri) => [...(await new File(uri).bytes())];

beforeEach(() => jest.resetAllMocks());

test('each print gets its own ASCII file, in landscape, which stays until the next launch', async () => {
  printAsync.mockResolvedValue(Platform.OS === 'android' ? null : undefined);
  const { print } = startDevice();
  expect([await print(bytes), await print(bytes)]).toEqual(['done', 'done']);
  const [[first], [second]] = printAsync.mock.calls;
  expect(first).toEqual({ uri: expect.stringMatching(/^file:[!-~]+\.pdf$/), orientation: 'landscape' });
  expect(second.uri).not.toBe(first.uri);
  expect(await contentOf(first.uri)).toEqual([...bytes]);
  startDevice();
  expect(new File(first.uri).exists).toBe(false);
});

test.each([
  [coded('ERR_PRINT_INCOMPLETE'), 'cancelled'],
  [coded('ERR_PRINTING_JOB_FAILED'), 'unavailable'],
  [coded('ERR_UNEXPECTED_PRINT'), 'unavailable'],
])('a print that ends in %s is %s', async (error, outcome) => {
  printAsync.mockRejectedValue(error);
  expect(await startDevice().print(bytes)).toBe(outcome);
});

test('sharing passes the type and the iPad anchor, or reports that it is unavailable', async () => {
  const { share } = startDevice();
  const anchor = { x: 5, y: 6, width: 1, height: 1 };
  isAvailableAsync.mockResolvedValueOnce(false).mockResolvedValue(true);
  shareAsync.mockResolvedValueOnce(null).mockRejectedValue(coded('ERR_SHARING_FAILED'));
  expect([await share(file), await share(file, anchor), await share(file)]).toEqual([
    'unavailable',
    'done',
    'unavailable',
  ]);
  const [[uri, options]] = shareAsync.mock.calls;
  expect(options).toEqual({ mimeType: 'application/pdf', anchor });
  expect(await contentOf(uri)).toEqual([...bytes]);
});

test('the picker takes any type, survives a missing size, and gives null on cancel', async () => {
  const picked = new File(Paths.cache, 'picked.json');
  picked.write(bytes);
  getDocumentAsync
    .mockResolvedValueOnce({ canceled: true, assets: null })
    .mockResolvedValue({ canceled: false, assets: [{ uri: picked.uri, size: null }] });
  const { pickFile } = startDevice();
  expect(await pickFile()).toBeNull();
  const { size, read } = await pickFile();
  expect([size, [...(await read())]]).toEqual([null, [...bytes]]);
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*' });
});

test('a second tap opens no second picker, and a failed one does not lock it', async () => {
  getDocumentAsync.mockRejectedValueOnce(new Error('No picker')).mockResolvedValue({ assets: null });
  const { pickFile } = startDevice();
  const [first, second] = await Promise.allSettled([pickFile(), pickFile()]);
  expect([first.status, second.value, getDocumentAsync.mock.calls.length]).toEqual(['rejected', null, 1]);
  await pickFile();
  expect(getDocumentAsync).toHaveBeenCalledTimes(2);
});

test('only Android saves to a folder, and a cancel writes nothing', async () => {
  const { saveToFolder } = startDevice();
  expect(saveToFolder !== undefined).toBe(Platform.OS === 'android');
  if (!saveToFolder) return;
  const write = jest.fn();
  const createFile = jest.fn(() => ({ write }));
  jest
    .spyOn(Directory, 'pickDirectoryAsync')
    .mockRejectedValueOnce(coded('ERR_PICKER_CANCELLED'))
    .mockResolvedValue({ createFile });
  expect([await saveToFolder(file), await saveToFolder(file)]).toEqual(['cancelled', 'done']);
  expect([createFile.mock.calls, write.mock.calls]).toEqual([[[file.name, file.mimeType]], [[bytes]]]);
});

test('a tablet without haptics is no error', async () => {
  impactAsync.mockRejectedValue(new Error('Unavailable'));
  startDevice().tick('outlier');
  await new Promise(setImmediate);
  expect(impactAsync).toHaveBeenCalledWith('light');
});
