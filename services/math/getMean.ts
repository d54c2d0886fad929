/** `values` must not be empty. */
export function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value) / values.length;
}
