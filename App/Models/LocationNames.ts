import type {Location} from './Records';

const LAST_NUMBER = /\d{1,9}(?=\D*$)/;
const TRAILING_LETTER = /(^|\s)([A-Y])$/;
/** `101` or `1.01`: the floor's number, then two digits. */
const ROOM_NUMBER = /(^|\D)(\d{1,2})(\.?\d\d)(?!\d)/;

/** The first successor of `name` that no sibling has: `Room 09` gives `Room 10`, `A` gives `B`. */
export function getNextFreeName(name: string, siblings: Location[]): string {
  const usedNames = new Set(siblings.map(sibling => sibling.name));
  let nextName = incrementName(name);
  while (usedNames.has(nextName)) {
    nextName = incrementName(nextName);
  }
  return nextName;
}

/**
 * The name of a descendant of `source` in a copy named `copyName`. On a floor, a room number
 * follows the floor's number: `Room 101` of `Floor 1` becomes `Room 201` of `Floor 2`.
 */
export function renumberName(name: string, source: Location, copyName: string): string {
  const copyNumber = parseFloorNumber(copyName);
  if (source.kind !== 'floor' || copyNumber === null) {
    return name;
  }
  // A floor without a number, such as `EG`, has the rooms 001 to 099.
  const sourceNumber = parseFloorNumber(source.name) ?? 0;
  return name.replace(ROOM_NUMBER, (match, prefix: string, floor: string, room: string) =>
    Number(floor) === sourceNumber ? `${prefix}${padNumber(copyNumber, floor)}${room}` : match,
  );
}

/** Keeps the leading zeros of `template`: 7 and `001` give `007`. */
export function padNumber(value: number, template: string): string {
  return String(value).padStart(template.startsWith('0') ? template.length : 0, '0');
}

function incrementName(name: string): string {
  if (TRAILING_LETTER.test(name)) {
    return name.slice(0, -1) + String.fromCharCode(name.charCodeAt(name.length - 1) + 1);
  }
  return LAST_NUMBER.test(name)
    ? name.replace(LAST_NUMBER, digits => padNumber(Number(digits) + 1, digits))
    : `${name} 2`;
}

function parseFloorNumber(name: string): number | null {
  const digits = LAST_NUMBER.exec(name)?.[0];
  return digits === undefined ? null : Number(digits);
}
