/** Interpolates at fractional `row` and `column` in a grid that has values at integer indexes. */
export function interpolateBilinear(
  row: number,
  column: number,
  getValue: (row: number, column: number) => number,
): number {
  const firstRow = Math.floor(row);
  const firstColumn = Math.floor(column);
  const rowWeight = row - firstRow;
  const columnWeight = column - firstColumn;
  const interpolateRow = (rowIndex: number) =>
    (1 - columnWeight) * getValue(rowIndex, firstColumn) +
    columnWeight * getValue(rowIndex, firstColumn + 1);
  return (1 - rowWeight) * interpolateRow(firstRow) + rowWeight * interpolateRow(firstRow + 1);
}
