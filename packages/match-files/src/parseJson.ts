/** The largest real match has 30,000, and OpenDota's list of pro players about 120,000. */
const MAX_VALUES = 300_000;

export class TooManyValuesError extends Error {
  override name = 'TooManyValuesError';

  constructor() {
    super('it holds more than the limit of 300,000 values');
  }
}

/** `JSON.parse` for text from outside. A limit on bytes is not enough: 20 MB of `{}` would take 400 MB as objects. */
export function parseJson(text: string): unknown {
  // No value takes less than two characters, so a usual match is not even counted.
  if (text.length > 2 * MAX_VALUES) {
    const valueStart = /[,[{]/g;
    for (let values = 1; valueStart.test(text); values++) {
      if (values > MAX_VALUES) {
        throw new TooManyValuesError();
      }
    }
  }
  return JSON.parse(text);
}
