import { clamp } from '../../services/math/clamp';

export const LABEL_ROW_COUNT = 2;

interface AxisLabel {
  text: string;
  /** The position on the axis that the label names. */
  x: number;
  width: number;
}

interface PlacedLabel extends AxisLabel {
  left: number;
  rowIndex: number;
}

/** Puts each label, in priority order, in the first row with room for it, or omits it. */
export function placeAxisLabels(labels: AxisLabel[], axisWidth: number): PlacedLabel[] {
  const rows: PlacedLabel[][] = Array.from({ length: LABEL_ROW_COUNT }, () => []);
  for (const label of labels) {
    const left = clamp(label.x - label.width / 2, 0, axisWidth - label.width);
    const rowIndex = rows.findIndex((row) =>
      row.every((other) => left >= other.left + other.width || other.left >= left + label.width),
    );
    rows[rowIndex]?.push({ ...label, left, rowIndex });
  }
  return rows.flat();
}
