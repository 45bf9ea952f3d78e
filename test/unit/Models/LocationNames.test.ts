import {getNextFreeName, renumberName} from '../../../App/Models/LocationNames';
import type {Location} from '../../../App/Models/Records';

function buildFloor(name: string): Location {
  return {id: name, projectId: 'project', parentId: null, kind: 'floor', name, sortIndex: 0};
}

describe('getNextFreeName', () => {
  it.each([
    ['Room 101', 'Room 102'],
    ['Room 09', 'Room 10'],
    ['Room 001', 'Room 002'],
    ['Room 1.09', 'Room 1.10'],
    ['1. OG', '2. OG'],
    ['Section A', 'Section B'],
    ['Section Z', 'Section Z 2'],
    ['EG', 'EG 2'],
  ])('follows "%s" with "%s"', (name, expectedName) => {
    expect(getNextFreeName(name, [])).toBe(expectedName);
  });

  it('skips the names of siblings', () => {
    expect(getNextFreeName('Floor 1', ['Floor 2', 'Floor 3'].map(buildFloor))).toBe('Floor 4');
  });
});

describe('renumberName', () => {
  it.each([
    ['Room 101', 'Floor 1', 'Floor 2', 'Room 201'],
    ['Raum 1.15', '1. OG', '3. OG', 'Raum 3.15'],
    ['A101', 'Floor 1', 'Floor 10', 'A1001'],
    ['Room 1001', 'Floor 10', 'Floor 2', 'Room 201'],
    ['Raum 001', 'EG', '1. OG', 'Raum 101'],
    ['Room 12', 'Floor 1', 'Floor 2', 'Room 12'],
    ['Room 305', 'Floor 1', 'Floor 2', 'Room 305'],
    ['Room 101', 'Floor 1', 'Attic', 'Room 101'],
  ])('names "%s" of "%s" on "%s" "%s"', (name, sourceName, copyName, expectedName) => {
    expect(renumberName(name, buildFloor(sourceName), copyName)).toBe(expectedName);
  });

  it('keeps the names in a copy of a section', () => {
    const section: Location = {...buildFloor('House 1'), kind: 'section'};

    expect(renumberName('Room 101', section, 'House 2')).toBe('Room 101');
  });
});
