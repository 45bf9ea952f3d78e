import type {CrashSource} from '../CrashReporter';

const IDENTIFIER_PATTERN = /^[\w.-]{1,40}$/;
// A Hermes frame, such as `    at saveRun (address at index.android.bundle:1:2345)`.
const STACK_FRAME_PATTERN = /^ +at .*(:\d+:\d+\)?|\(native\))$/;

/** Returns the error's name and code, as far as they are identifiers and not free text. */
function getIdentifiers(error: Error): string[] {
  const {code, errorCode, status} = error as Error & Record<string, unknown>;
  return [error.name, code, errorCode, status]
    .filter(value => typeof value === 'string' || typeof value === 'number')
    .map(String)
    .filter(value => IDENTIFIER_PATTERN.test(value));
}

function getStackFrames(error: Error): string[] {
  // The stack begins with the message, which can span lines that look like frames.
  const stackWithoutMessage = (error.stack ?? '').replace(error.message, '');
  return stackWithoutMessage.split('\n').filter(line => STACK_FRAME_PATTERN.test(line));
}

/** Returns a new error with the name, code and stack frames of `error`, and none of its text. */
export function redactError(source: CrashSource, error: unknown): Error {
  const isError = error instanceof Error;
  const identifiers = isError ? getIdentifiers(error) : [`thrown ${typeof error}`];
  const redactedError = new Error(`${source}: ${identifiers.join(' ')}`);
  if (isError) {
    redactedError.stack = [`Error: ${redactedError.message}`, ...getStackFrames(error)].join('\n');
  }
  return redactedError;
}
