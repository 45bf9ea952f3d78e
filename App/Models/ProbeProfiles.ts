export type ProbeProfileId = 'healthThermometer' | 'environmentalSensing' | 'etiBlueTherm';

/** A characteristic that holds the measurement interval, as uint16 seconds at `byteOffset`. */
export type IntervalSetting = {uuid: string; byteOffset: number; isWrittenWithResponse: boolean};

export type ProbeProfile = {
  id: ProbeProfileId;
  serviceUuid: string;
  /** Identifies a probe that advertises no service UUID. */
  manufacturerDataPrefix?: number[];
  /** In order of preference. */
  temperatureSources: {uuid: string; intervalSetting?: IntervalSetting}[];
  decodePayload: (payload: DataView) => number | null;
};

export type Advertisement = {serviceUuids: string[]; manufacturerData: Uint8Array};

const MEASUREMENT_INTERVAL_S = 1;
const IS_LITTLE_ENDIAN = true;

const FAHRENHEIT_FLAG = 0b001;
const TIMESTAMP_FLAG = 0b010;
const TYPE_FLAG = 0b100;
const MIN_ERROR_MANTISSA = 0x7ffffe;
const MAX_ERROR_MANTISSA = 0x800002;
const UNKNOWN_SINT16 = -0x8000;

/** Expands a 16-bit UUID of the Bluetooth SIG, such as `1809`. */
export function getSigUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}

function getEtiUuid(suffix: string): string {
  return `45544942-4c55-4554-4845-524db87a${suffix}`;
}

const PROFILES_BY_ID: Record<ProbeProfileId, ProbeProfile> = {
  healthThermometer: {
    id: 'healthThermometer',
    serviceUuid: getSigUuid('1809'),
    temperatureSources: [
      {uuid: getSigUuid('2a1e')},
      {
        uuid: getSigUuid('2a1c'),
        intervalSetting: {uuid: getSigUuid('2a21'), byteOffset: 0, isWrittenWithResponse: true},
      },
    ],
    decodePayload: decodeHealthThermometer,
  },
  environmentalSensing: {
    id: 'environmentalSensing',
    serviceUuid: getSigUuid('181a'),
    temperatureSources: [{uuid: getSigUuid('2a6e')}],
    decodePayload: decodeEnvironmentalSensing,
  },
  etiBlueTherm: {
    id: 'etiBlueTherm',
    serviceUuid: getEtiUuid('d700'),
    manufacturerDataPrefix: [0x76, 0x03],
    temperatureSources: [
      {
        uuid: getEtiUuid('d701'),
        intervalSetting: {uuid: getEtiUuid('d709'), byteOffset: 1, isWrittenWithResponse: false},
      },
    ],
    decodePayload: decodeEtiBlueTherm,
  },
};

export const PROBE_PROFILES = Object.values(PROFILES_BY_ID);

export function isProbeAdvertisement({serviceUuids, manufacturerData}: Advertisement): boolean {
  return PROBE_PROFILES.some(
    ({serviceUuid, manufacturerDataPrefix}) =>
      serviceUuids.some(uuid => uuid.toLowerCase() === serviceUuid) ||
      manufacturerDataPrefix?.every((byte, index) => manufacturerData[index] === byte),
  );
}

/** Returns °C, unrounded, or null if `payload` is malformed or an error value. */
export function decodeTemperature(profileId: ProbeProfileId, payload: Uint8Array): number | null {
  return PROFILES_BY_ID[profileId].decodePayload(createDataView(payload));
}

/**
 * Returns `payload` with an interval of 1 s and every other byte unchanged. Returns null when there
 * is nothing to write, because an ETI probe's flash memory lasts only 10,000 writes.
 */
export function encodeInterval(
  {byteOffset}: Pick<IntervalSetting, 'byteOffset'>,
  payload: Uint8Array,
): Uint8Array | null {
  const changedPayload = Uint8Array.from(payload);
  const view = createDataView(changedPayload);
  if (
    view.byteLength < byteOffset + 2 ||
    view.getUint16(byteOffset, IS_LITTLE_ENDIAN) === MEASUREMENT_INTERVAL_S
  ) {
    return null;
  }
  view.setUint16(byteOffset, MEASUREMENT_INTERVAL_S, IS_LITTLE_ENDIAN);
  return changedPayload;
}

export function decodeBatteryPct([batteryPct]: Uint8Array): number | null {
  return batteryPct !== undefined && batteryPct <= 100 ? batteryPct : null;
}

/** Decodes UTF-8 without TextDecoder, which Hermes may lack. Invalid UTF-8 is read as Latin-1. */
export function decodeText(payload: Uint8Array): string {
  const escapedBytes = Array.from(payload, byte => `%${byte.toString(16).padStart(2, '0')}`);
  try {
    return decodeURIComponent(escapedBytes.join(''));
  } catch {
    return String.fromCharCode(...payload);
  }
}

function createDataView({buffer, byteOffset, byteLength}: Uint8Array): DataView {
  return new DataView(buffer, byteOffset, byteLength);
}

/** A flags byte, then an IEEE 11073 FLOAT: a sint24 mantissa and a sint8 base-10 exponent. */
function decodeHealthThermometer(payload: DataView): number | null {
  const flags = payload.byteLength > 0 ? payload.getUint8(0) : 0;
  const expectedLength = 5 + (flags & TIMESTAMP_FLAG ? 7 : 0) + (flags & TYPE_FLAG ? 1 : 0);
  if (payload.byteLength < expectedLength) {
    return null;
  }
  const mantissaBits = payload.getUint32(1, IS_LITTLE_ENDIAN) & 0xffffff;
  if (mantissaBits >= MIN_ERROR_MANTISSA && mantissaBits <= MAX_ERROR_MANTISSA) {
    return null;
  }
  const mantissa = mantissaBits < 0x800000 ? mantissaBits : mantissaBits - 0x1000000;
  // Parsing gives the nearest double, while 701 * 10 ** -1 is 70.10000000000001.
  const temperature = Number(`${mantissa}e${payload.getInt8(4)}`);
  return flags & FAHRENHEIT_FLAG ? ((temperature - 32) * 5) / 9 : temperature;
}

/** A sint16 in 0.01 °C. */
function decodeEnvironmentalSensing(payload: DataView): number | null {
  const value = payload.byteLength < 2 ? UNKNOWN_SINT16 : payload.getInt16(0, IS_LITTLE_ENDIAN);
  return value === UNKNOWN_SINT16 ? null : value / 100;
}

/** A float32 in °C. The sensor error FFFFFFFF is a NaN. */
function decodeEtiBlueTherm(payload: DataView): number | null {
  const tempC = payload.byteLength < 4 ? NaN : payload.getFloat32(0, IS_LITTLE_ENDIAN);
  return Number.isFinite(tempC) ? tempC : null;
}
