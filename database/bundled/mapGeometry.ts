import { decode, encode } from '@googlemaps/polyline-codec';

export type Point = [x: number, y: number];
export type Bounds = [minX: number, minY: number, maxX: number, maxY: number];

/** A polyline. A ring repeats its first point at the end. */
export type Line = Point[];

/** Format: encoded polylines separated by spaces. */
export function encodeLines(lines: Line[], decimals: number): string {
  return lines.map((line) => encode(line, decimals)).join(' ');
}

export function decodeLines(encodedLines: string, decimals: number): Line[] {
  return encodedLines === '' ? [] : encodedLines.split(' ').map((line) => decode(line, decimals));
}
