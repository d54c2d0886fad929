import type { Bounds } from '../../database/bundled/mapGeometry';
import { intersectsBounds } from './planar';

const ROW_HEIGHT_PT = 32;

/** The screen boxes that are already taken, bucketed by row. */
export class CollisionIndex {
  private readonly rows = new Map<number, Bounds[]>();

  isFree(box: Bounds): boolean {
    for (let row = Math.floor(box[1] / ROW_HEIGHT_PT); row * ROW_HEIGHT_PT <= box[3]; row++) {
      if (this.rows.get(row)?.some((other) => intersectsBounds(box, other))) return false;
    }
    return true;
  }

  addBox(box: Bounds): void {
    for (let row = Math.floor(box[1] / ROW_HEIGHT_PT); row * ROW_HEIGHT_PT <= box[3]; row++) {
      const boxes = this.rows.get(row) ?? [];
      boxes.push(box);
      this.rows.set(row, boxes);
    }
  }
}
