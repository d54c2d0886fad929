/**
 * Stores small integers as one ASCII character each, which Hermes keeps as one byte. Codes descend
 * from `~`, so that the common small values are printable and need no JSON escape.
 */
const MAX_PACKED_VALUE = 126;

/** @throws RangeError when a value is not an integer in 0..126. */
export function packIntegers(values: number[]): string {
  return values
    .map((value) => {
      if (!Number.isInteger(value) || value < 0 || value > MAX_PACKED_VALUE) {
        throw new RangeError(
          `values must be integers in 0..${MAX_PACKED_VALUE}, received ${value}`,
        );
      }
      return String.fromCharCode(MAX_PACKED_VALUE - value);
    })
    .join('');
}

export function unpackIntegers(packed: string): number[] {
  return packed.split('').map((character) => MAX_PACKED_VALUE - character.charCodeAt(0));
}
