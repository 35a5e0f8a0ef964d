const HEADER_BYTES = 44;
const SAMPLE_BYTES = 2;

/** A WAV file (mono, 16-bit PCM) of samples from -1 to 1 at `rate` a second. */
function encodeWave(samples, rate) {
  const file = Buffer.alloc(HEADER_BYTES + samples.length * SAMPLE_BYTES);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Length of the format chunk.
  file.writeUInt16LE(1, 20); // PCM.
  file.writeUInt16LE(1, 22); // Channels.
  file.writeUInt32LE(rate, 24);
  file.writeUInt32LE(rate * SAMPLE_BYTES, 28);
  file.writeUInt16LE(SAMPLE_BYTES, 32);
  file.writeUInt16LE(8 * SAMPLE_BYTES, 34);
  file.write('data', 36);
  file.writeUInt32LE(file.length - HEADER_BYTES, 40);
  samples.forEach((sample, index) =>
    file.writeInt16LE(Math.round(sample * 32767), HEADER_BYTES + index * SAMPLE_BYTES),
  );
  return file;
}

module.exports = {encodeWave};
