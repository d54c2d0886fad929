type Axis = 'lat' | 'lon';

/** One coordinate as it was written. */
export interface WrittenAngle {
  /** Degrees, then minutes and seconds if present. */
  parts: number[];
  hasMinusSign: boolean;
  /** `n`, `s`, `e` or `w`. */
  hemisphere: string | null;
  /** From the hemisphere or a label. */
  axis: Axis | null;
}

/** Canonical tokens with their spellings in the four languages. */
const TOKEN_PATTERNS = Object.entries({
  n: /^(n|north|norte|nord)$/,
  s: /^(s|south|sur|sul|sud)$/,
  e: /^(e|l|east|est|este|leste)$/,
  w: /^(w|o|v|west|oeste|vest)$/,
  lat: /^(lat|latitud|latitude|latitudine)$/,
  lon: /^(lon|lng|long|longitud|longitude|longitudine)$/,
  '°': /^deg$/,
});

const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const SECONDS = `(?: ?' ?|[ :])${NUMBER}(?: ?")?`;
const MINUTES = `(?: ?° ?|[ :])${NUMBER}(?:${SECONDS}| ?')?`;
const ANGLE_PATTERN = new RegExp(
  `^(?:(lat|lon)[ .:=]*)?([nsew])? ?([+-])? ?${NUMBER}(?:${MINUTES}| ?°)? ?([nsew])?$`,
);

function toCanonicalToken(word: string): string {
  return TOKEN_PATTERNS.find(([, pattern]) => pattern.test(word))?.[0] ?? word;
}

/** Replaces typographic symbols and compass words with the tokens that `readAngle` accepts. */
export function normalizeAngleText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[−‐‑‒–—]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[a-z]+/g, toCanonicalToken)
    .replace(/[\s()[\]\u200b-\u200f\u202a-\u202e]+/g, ' ')
    .replace(/^ |[ .,;]+$/g, '');
}

function getAxis(hemisphere: string | null, label: string | undefined): Axis | null {
  if (hemisphere !== null) return 'ns'.includes(hemisphere) ? 'lat' : 'lon';
  return label === 'lat' || label === 'lon' ? label : null;
}

/** Returns null unless all of `normalizedText` is one angle. */
export function readAngle(normalizedText: string): WrittenAngle | null {
  const match = ANGLE_PATTERN.exec(normalizedText);
  if (!match) return null;
  const [, label, prefix, sign, degrees, minutes, seconds, suffix] = match;
  const numbers = [degrees, minutes, seconds].filter((number) => number !== undefined);
  const hasInnerFraction = numbers.slice(0, -1).some((number) => /[.,]/.test(number));
  if (hasInnerFraction || (prefix && suffix)) return null;
  const hemisphere = prefix ?? suffix ?? null;
  return {
    parts: numbers.map((number) => Number(number.replace(',', '.'))),
    hasMinusSign: sign === '-',
    hemisphere,
    axis: getAxis(hemisphere, label),
  };
}

export function toSignedDegrees({ parts, hasMinusSign, hemisphere }: WrittenAngle): number {
  const magnitude = parts.reduce((sum, part, index) => sum + part / 60 ** index, 0);
  const isNegative = hasMinusSign || hemisphere === 's' || hemisphere === 'w';
  return isNegative && magnitude > 0 ? -magnitude : magnitude;
}
