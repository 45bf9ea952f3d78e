import {ApiError} from '../../../../App/Services/ApiClient';
import {redactError} from '../../../../App/Services/Native/RedactError';

const FRAME = '    at saveRun (address at index.android.bundle:1:2345)';

function createError(message: string, properties: object = {}): Error {
  return Object.assign(new Error(message), {stack: `Error: ${message}\n${FRAME}`}, properties);
}

it.each([
  [createError('Müller GmbH', {name: 'SqlError', code: 6}), 'sync: SqlError 6'],
  [createError('Probe AA:BB', {name: 'BleError', errorCode: 201}), 'sync: BleError 201'],
  [new ApiError(503), 'sync: ApiError 503'],
  [createError('failed', {code: 'office@example.com'}), 'sync: Error'],
  ['Müller GmbH', 'sync: thrown string'],
  [{token: 'secret'}, 'sync: thrown object'],
])('describes %p as "%s"', (error, expectedMessage) => {
  expect(redactError('sync', error).message).toBe(expectedMessage);
});

it.each([
  ['one line', 'Müller GmbH'],
  ['a line that looks like a frame', 'Note:\n  at Müller GmbH until 10:30:00'],
  ['no text', ''],
])('keeps only the frames of the stack when the message has %s', (_description, message) => {
  expect(redactError('app', createError(message)).stack).toBe(`Error: app: Error\n${FRAME}`);
});

it('copies no other property', () => {
  const error = createError('failed', {cause: 'Müller GmbH', config: {token: 'secret'}});

  expect(Object.getOwnPropertyNames(redactError('app', error)).sort()).toEqual([
    'message',
    'stack',
  ]);
});
