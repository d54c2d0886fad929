import { clamp } from './clamp';

/** Locates `input` in ascending `inputs` as a fractional index, clamped to the ends. */
export function findFractionalIndex(inputs: readonly number[], input: number): number {
  'worklet';
  let low = 0;
  let high = inputs.length - 1;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (inputs[middle]! <= input) low = middle;
    else high = middle;
  }
  return low + clamp((input - inputs[low]!) / (inputs[high]! - inputs[low]!), 0, 1);
}

export function readAtFractionalIndex(values: readonly number[], index: number): number {
  'worklet';
  const lowValue = values[Math.floor(index)]!;
  return lowValue + (values[Math.ceil(index)]! - lowValue) * (index % 1);
}

/** Piecewise-linear interpolation over strictly ascending `inputs`, clamped to the ends. */
export function interpolateLinear(
  input: number,
  inputs: readonly number[],
  outputs: readonly number[],
): number {
  'worklet';
  return readAtFractionalIndex(outputs, findFractionalIndex(inputs, input));
}
