import {loadAdapter, never, platforms, settle} from './support/device';

describe.each(platforms)('on %s', (os) => {
  test.each([
    [{getDeviceName: async () => ' Ward 4 '}, 'Ward 4'],
    [{getDeviceName: async () => 'unknown', model: 'SM-X200'}, 'SM-X200'],
    [{getDeviceName: () => Promise.reject(new Error('refused')), model: 'SM-X200'}, 'SM-X200'],
    [{getDeviceName: async () => '', model: 'unknown'}, 'Tablet'],
    [{getDeviceName: async () => null, model: 'unknown', isTablet: false}, 'Phone'],
  ])('the hardware name falls back from name to model to kind (%#)', async (info, name) => {
    const {device, hardwareName} = loadAdapter(os, 'name');
    Object.assign(device.info, info);
    expect(await hardwareName()).toBe(name);
  });

  test('random bytes differ each time', () => {
    const {randomBytes} = loadAdapter(os, 'random');
    expect(randomBytes(16)).toBeInstanceOf(Uint8Array);
    expect(randomBytes(16)).toHaveLength(16);
    expect(randomBytes(16)).not.toEqual(randomBytes(16));
  });

  test('the screen stays on until the hold is released, also when one hold follows another at once', async () => {
    const {device, keepAwake} = loadAdapter(os, 'awake');
    keepAwake()();
    const release = keepAwake();
    await settle();
    expect(device.screen.awake).toBe(true);
    release();
    device.setAppState('active');
    await settle();
    expect(device.screen.awake).toBe(false);
  });

  test('a refused hold is reported until it is taken', async () => {
    const {device, keepAwake, useSleepRisk} = loadAdapter(os, 'awake');
    device.screen.hasWindow = false;
    keepAwake();
    await settle();
    expect(useSleepRisk.getState()).toBe('refused');
    device.screen.hasWindow = true;
    device.setAppState('active');
    await settle();
    expect([device.screen.awake, useSleepRisk.getState()]).toEqual([true, null]);
  });

  test('the hold is retaken on return to a new window', async () => {
    const {device, keepAwake} = loadAdapter(os, 'awake');
    keepAwake();
    await settle();
    device.screen.awake = false;
    device.setAppState('active');
    await settle();
    expect(device.screen.awake).toBe(true);
  });

  describe('the store', () => {
    const setValues = jest.fn(async () => []);
    const load = () => {
      setValues.mockClear();
      return loadAdapter(os, 'store', {modules: {RNAsyncStorage: {setValues}}});
    };

    test('is the named one, left out of backup where the manifest cannot do that', async () => {
      const {device, requestPersistence, openStore} = load();
      await openStore().setMany({a: '1', b: '2'});
      expect(setValues.mock.calls).toEqual([
        [
          'cardiac-arrest-record',
          [
            {key: 'a', value: '1'},
            {key: 'b', value: '2'},
          ],
        ],
      ]);
      expect(device.disk.leftOutOfBackup).toEqual(
        os === 'ios' ? [expect.stringMatching(/Library\/Application Support$/)] : [],
      );
      expect(await requestPersistence()).toBe(true);
    });

    test.each([never, () => Promise.reject(new Error('refused'))])(
      'opens whatever becomes of that (%#)',
      async (mkdir) => {
        const {device, openStore} = load();
        device.disk.native.mkdir = mkdir;
        await openStore().setItem('a', '1');
        expect(setValues).toHaveBeenCalledTimes(1);
      },
    );
  });
});
