import fc from 'fast-check';

import {
  decodeBatteryPct,
  decodeTemperature,
  decodeText,
  encodeInterval,
  PROBE_PROFILES,
} from '../../../App/Models/ProbeProfiles';

const parseHex = (hex: string) => Buffer.from(hex.replaceAll(' ', ''), 'hex');

describe('decodeTemperature', () => {
  it.each([
    ['healthThermometer', '00 bd0200 ff', 70.1],
    ['healthThermometer', '00 c9ffff ff', -5.5],
    ['healthThermometer', '00 070000 01', 70],
    ['healthThermometer', '01 2c0600 ff', 70],
    ['healthThermometer', '06 d00200 ff eb07010c0a1e00 02', 72],
    ['environmentalSensing', '591b', 70.01],
    ['environmentalSensing', '0cfe', -5],
    ['etiBlueTherm', '00009142', 72.5],
  ] as const)('decodes %s %s as %d °C', (profileId, hex, expectedC) => {
    expect(decodeTemperature(profileId, parseHex(hex))).toBe(expectedC);
  });

  it.each([
    ['healthThermometer', '00 feff7f 00'],
    ['healthThermometer', '00 ffff7f 00'],
    ['healthThermometer', '00 020080 00'],
    // With this exponent the NaN mantissa would read as 83.9 °C.
    ['healthThermometer', '00 ffff7f fb'],
    ['environmentalSensing', '0080'],
    ['etiBlueTherm', 'ffffffff'],
    ['etiBlueTherm', '0000807f'],
  ] as const)('returns null for the %s error value %s', (profileId, hex) => {
    expect(decodeTemperature(profileId, parseHex(hex))).toBeNull();
  });

  it.each([
    ['healthThermometer', ''],
    ['healthThermometer', '00 d00200'],
    ['healthThermometer', '02 d00200 ff eb07010c0a1e'],
    ['healthThermometer', '04 d00200 ff'],
    ['environmentalSensing', '59'],
    ['etiBlueTherm', '000091'],
  ] as const)('returns null for the truncated %s payload "%s"', (profileId, hex) => {
    expect(decodeTemperature(profileId, parseHex(hex))).toBeNull();
  });

  it.each(PROBE_PROFILES)('gives null or a finite number for any $id payload', ({id}) => {
    fc.assert(
      fc.property(fc.uint8Array({maxLength: 20}), payload =>
        Number.isFinite(decodeTemperature(id, payload) ?? 0),
      ),
      {seed: 70},
    );
  });
});

it('encodes no interval into settings that are too short to hold one', () => {
  expect(encodeInterval({byteOffset: 1}, parseHex('0005'))).toBeNull();
});

it.each([
  ['00', 0],
  ['64', 100],
  ['ff', null],
  ['', null],
])('decodes the battery level "%s" as %s', (hex, expectedPct) => {
  expect(decodeBatteryPct(parseHex(hex))).toBe(expectedPct);
});

it.each(['utf8', 'latin1'] as const)('decodes a text in %s', encoding => {
  expect(decodeText(Buffer.from('Fühler 5%', encoding))).toBe('Fühler 5%');
});
