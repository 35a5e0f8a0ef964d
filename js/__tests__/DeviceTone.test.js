import {readFileSync} from 'node:fs';
import {encodeWave} from '../../scripts/assets/Wave';
import {CHIME_NAME, CHIME_RATE, chimeSamples} from '../device/tone/Chime';
import {loadAdapter, platforms, settle} from './support/device';

describe.each(platforms)('the tone on %s', (os) => {
  test('each tone has its own player, audible with the ringer off and released afterwards', async () => {
    const {device, playTone, prepareTone} = loadAdapter(os, 'tone');
    const category = os === 'ios' ? 'Playback' : 'Alarm';
    prepareTone();
    playTone();
    playTone();
    expect(device.speaker.players.size).toBe(2);
    await settle();
    expect(device.speaker.played).toEqual([category, category]);
    expect(device.speaker.players.size).toBe(0);
  });

  test("another app's metronome plays on", async () => {
    const {device, playTone} = loadAdapter(os, 'tone');
    playTone();
    await settle();
    expect(device.speaker).toMatchObject({played: [expect.any(String)], otherAppPlays: true});
  });

  test('a sound that fails to load, or a module that throws, is only silence', async () => {
    const {device, playTone} = loadAdapter(os, 'tone');
    device.speaker.broken = true;
    playTone();
    await settle();
    expect(device.speaker.played).toEqual([]);
    device.speaker.native.prepare = () => {
      throw new Error('no audio');
    };
    expect(playTone).not.toThrow();
  });
});

test('the bundled file holds the samples that a browser plays', () => {
  const samplesOf = (file) => new Int16Array(Uint8Array.from(file.subarray(44)).buffer);
  const bundled = samplesOf(readFileSync(`${__dirname}/../../assets/${CHIME_NAME}.wav`));
  const made = samplesOf(encodeWave(chimeSamples(), CHIME_RATE));
  expect(bundled).toHaveLength(made.length);
  expect(bundled.findIndex((sample, index) => Math.abs(sample - made[index]) > 1)).toBe(-1);
});
