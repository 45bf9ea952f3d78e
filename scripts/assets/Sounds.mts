import {writeFile} from 'node:fs/promises';

import type {RunSignal} from '../../App/Services/Phone';

type Tone = {frequencyHz: number; durationS: number};

const OUTPUT_DIRECTORIES = ['android/app/src/main/res/raw', 'ios/Tap70/Sounds'];
const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const PEAK_AMPLITUDE = 0.9 * 0x7fff;
const ATTACK_S = 0.005;
const RELEASE_S = 0.06;
// Overtones carry the sound over running water on a small speaker.
const HARMONIC_LEVELS = [0.65, 0.1, 0.25];

// The signals differ in rhythm and direction as well as in pitch: level, rising and falling.
const TONES_BY_SIGNAL: Record<RunSignal, Tone[]> = {
  start: [{frequencyHz: 1175, durationS: 0.35}],
  pass: [
    {frequencyHz: 1047, durationS: 0.16},
    {frequencyHz: 1319, durationS: 0.16},
    {frequencyHz: 1568, durationS: 0.16},
    {frequencyHz: 2093, durationS: 0.5},
  ],
  fail: [
    {frequencyHz: 740, durationS: 0.4},
    {frequencyHz: 622, durationS: 0.4},
    {frequencyHz: 523, durationS: 0.8},
  ],
};

/** Returns samples from -1 to 1. */
function synthesizeTone({frequencyHz, durationS}: Tone): number[] {
  return Array.from({length: Math.round(durationS * SAMPLE_RATE_HZ)}, (_value, sampleIndex) => {
    const timeS = sampleIndex / SAMPLE_RATE_HZ;
    const envelope = Math.min(1, timeS / ATTACK_S, (durationS - timeS) / RELEASE_S);
    const phase = 2 * Math.PI * frequencyHz * timeS;
    const harmonics = HARMONIC_LEVELS.map((level, index) => level * Math.sin((index + 1) * phase));
    return envelope * harmonics.reduce((sum, value) => sum + value);
  });
}

/** Encodes 16-bit mono PCM. */
function encodeWav(samples: number[]): Buffer {
  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) => {
    data.writeInt16LE(Math.round(sample * PEAK_AMPLITUDE), index * BYTES_PER_SAMPLE);
  });

  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Length of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

export async function writeSounds(): Promise<void> {
  for (const [signal, tones] of Object.entries(TONES_BY_SIGNAL)) {
    const wav = encodeWav(tones.flatMap(synthesizeTone));
    for (const directory of OUTPUT_DIRECTORIES) {
      await writeFile(`${directory}/signal_${signal}.wav`, wav);
    }
  }
}
