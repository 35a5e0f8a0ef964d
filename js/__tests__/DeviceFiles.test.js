import {loadAdapter, nativeError, platforms} from './support/device';

const TWO_GB = 2 ** 31;
const part = (number) => ({name: `case part ${number} of 3 #é%.json`, text: `{"part": ${number}, "note": "Zoë 🫀"}`});
const textOf = async (file) => Buffer.from(await file.read()).toString();

let device, pickFile, deliverFiles, clearOldFiles;
const handsOver = async (files) => (await deliverFiles(files)).handedOver;
const start = (os) => ({device, pickFile, deliverFiles, clearOldFiles} = loadAdapter(os, 'files'));

describe.each(platforms)('files on %s', (os) => {
  beforeEach(() => {
    start(os);
  });

  test('a cancelled pick gives null', async () => {
    expect(await pickFile()).toBeNull();
  });

  test('a second tap while the picker is open gives null, and other failures reject', async () => {
    device.picker.native.pick = () => Promise.reject(nativeError('ASYNC_OP_IN_PROGRESS'));
    expect(await pickFile()).toBeNull();
    device.picker.native.pick = () => Promise.reject(nativeError('NULL_PRESENTER'));
    await expect(pickFile()).rejects.toThrow('NULL_PRESENTER');
  });

  test.each([3, null])('a name that needs encoding is read when the size is given as %s', async (size) => {
    device.picker.choose({name: 'Bed 4 – 100% é.json', content: 'abc', size});
    const file = await pickFile();
    expect(file).toMatchObject({name: 'Bed 4 – 100% é.json', size: 3});
    expect(device.disk.reads).toEqual([]);
    expect(await textOf(file)).toBe('abc');
  });

  test('every byte arrives untouched, a byte-order mark and bad UTF-8 included', async () => {
    const bytes = [0xef, 0xbb, 0xbf, ...Array(256).keys()];
    device.picker.choose({content: Buffer.from(bytes)});
    expect([...(await (await pickFile()).read())]).toEqual(bytes);
  });

  test('a 2 GB file is neither copied nor read', async () => {
    device.picker.choose({content: 'x', size: TWO_GB});
    const file = await pickFile();
    await file.release();
    expect(file.size).toBe(TWO_GB);
    expect(device.picker.copyCount).toBe(0);
    expect(device.disk.reads).toEqual([]);
  });

  test('an empty file with no name is an empty file', async () => {
    device.picker.choose({name: null, content: ''});
    const file = await pickFile();
    expect(file).toMatchObject({name: '', size: 0});
    expect(await textOf(file)).toBe('');
    expect(device.disk.cached()).toEqual([]);
  });

  test("release leaves the user's file and no copy, and can be repeated", async () => {
    device.picker.choose({content: 'abc', size: null});
    const file = await pickFile();
    await file.release();
    await file.release();
    expect(device.disk.files.get(device.picker.originals[0]).toString()).toBe('abc');
    expect(device.disk.cached()).toEqual([]);
    await expect(file.read()).rejects.toThrow();
  });

  test.each([[[part(1)]], [[part(1), part(2), part(3)]]])(
    'one sheet offers exactly these files (%#)',
    async (files) => {
      await deliverFiles([{name: 'earlier.json', text: '{}'}]);
      expect(await handsOver(files)).toBe(true);
      expect(device.sheet.offers.slice(1)).toEqual([files]);
    },
  );

  test('a sheet that never answers is not waited for, and hands nothing over', async () => {
    device.sheet.answer = 'never';
    const delivery = deliverFiles([part(1)]);
    await jest.runAllTimersAsync();
    const {handedOver} = await delivery;
    expect(await Promise.race([handedOver, 'pending'])).toBe('pending');
    expect(device.sheet.offers).toHaveLength(1);
  });

  test('a sheet that fails after it has opened hands nothing over', async () => {
    device.sheet.answer = new Promise((resolve, reject) => setTimeout(reject, 5000, new Error('crashed')));
    const outcome = handsOver([part(1)]);
    await jest.runAllTimersAsync();
    expect(await outcome).toBe(false);
  });

  test('a sheet that cannot open rejects', async () => {
    device.sheet.answer = 'failed';
    await expect(deliverFiles([part(1)])).rejects.toThrow('not_available');
  });

  test('a full disk rejects and opens no sheet', async () => {
    device.disk.full = true;
    await expect(deliverFiles([part(1)])).rejects.toThrow('ENOSPC');
    expect(device.sheet.offers).toEqual([]);
  });

  test("clearing removes exports and unreleased copies, and spares other libraries' files", async () => {
    await clearOldFiles();
    const other = `${device.disk.cache}/image_cache`;
    device.disk.folders.add(other);
    device.picker.choose({content: 'abc', size: null});
    await pickFile();
    await deliverFiles([part(1)]);
    await clearOldFiles();
    expect(device.disk.cached()).toEqual([other]);
  });
});

test('a dismissal on iOS hands nothing over, however late it comes', async () => {
  start('ios');
  device.sheet.answer = new Promise((resolve) => setTimeout(resolve, 60000, false));
  const outcome = handsOver([part(1)]);
  await jest.runAllTimersAsync();
  expect(await outcome).toBe(false);
});

test("an email on Android is a hand-over, though it answers as a dismissal, and is told each file's type", async () => {
  start('android');
  expect(await handsOver([part(1)])).toBe(true);
  expect(await handsOver([{name: 'cases.csv', text: 'a,b'}])).toBe(true);
  expect(device.sheet.types).toEqual(['application/json', 'text/csv']);
});

describe('an Android provider', () => {
  beforeEach(() => {
    start('android');
  });

  test('that claims a size of 0 is measured', async () => {
    device.picker.choose({content: 'abc', size: 0});
    expect((await pickFile()).size).toBe(3);
  });

  test('whose file cannot be copied rejects, though the picker resolves', async () => {
    device.picker.choose({content: 'abc', size: null});
    device.picker.copyError = 'Permission Denial';
    await expect(pickFile()).rejects.toThrow('Permission Denial');
    expect(device.disk.cached()).toEqual([]);
  });
});
