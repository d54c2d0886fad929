import { getNameOffset, NAME_BOUNDARY } from '../../database/bundled/searchIndex';

/** In a shorter query, one wrong letter matches too many names. */
const MIN_TYPO_QUERY_LENGTH = 5;

export type MatchKind = 'exact' | 'prefix' | 'laterWord';

export interface NameMatch {
  /** Position of the first matched letter in the scanned records. */
  offset: number;
  kind: MatchKind;
}

function findOffsets(records: string, needle: string, maxCount = Infinity): number[] {
  const offsets: number[] = [];
  let offset = records.indexOf(needle);
  while (offset >= 0 && offsets.length < maxCount) {
    offsets.push(offset);
    offset = records.indexOf(needle, offset + 1);
  }
  return offsets;
}

function createMatch(records: string, offset: number, length: number): NameMatch {
  if (getNameOffset(records, offset) !== offset) return { offset, kind: 'laterWord' };
  return { offset, kind: records[offset + length] === NAME_BOUNDARY ? 'exact' : 'prefix' };
}

/** Finds the first `maxCount` words that start with `query`, and every name that ends with it. */
export function findWordMatches(records: string, query: string, maxCount = Infinity): NameMatch[] {
  const spaceOffsets = findOffsets(records, ` ${query}`, maxCount);
  if (spaceOffsets.length === maxCount) {
    spaceOffsets.push(...findOffsets(records, ` ${query}${NAME_BOUNDARY}`));
  }
  return spaceOffsets.map((spaceOffset) => createMatch(records, spaceOffset + 1, query.length));
}

/** Matches the text at `offset` with one letter of `query` swapped, missing, wrong or extra. */
function matchWithTypo(records: string, offset: number, query: string): NameMatch | null {
  let index = 0;
  while (index < query.length && records[offset + index] === query[index]) index++;
  const letter = records.charAt(offset + index);
  const correctedEndings = [
    query.charAt(index + 1) + query.charAt(index) + query.slice(index + 2),
    letter + query.slice(index),
    letter + query.slice(index + 1),
    query.slice(index + 1),
  ];
  const ending = correctedEndings.find(
    (candidate) => records.startsWith(candidate, offset + index) && candidate[0] !== NAME_BOUNDARY,
  );
  return ending === undefined ? null : createMatch(records, offset, index + ending.length);
}

/** Finds the words that start with `query` after one edit, which leaves its head or tail intact. */
export function findTypoMatches(records: string, query: string): NameMatch[] {
  if (query.length < MIN_TYPO_QUERY_LENGTH) return [];
  const headLength = Math.floor(query.length / 2);
  // The letter between head and tail allows for a swap across the middle.
  const tailIndex = headLength + 1;
  const spaceOffsets = findOffsets(records, ` ${query.slice(0, headLength)}`);
  for (const tailOffset of findOffsets(records, query.slice(tailIndex))) {
    // A missing or extra letter shifts the start of the word by one.
    for (let offset = tailOffset - tailIndex - 2; offset <= tailOffset - tailIndex; offset++) {
      if (records[offset] === ' ') spaceOffsets.push(offset);
    }
  }
  return spaceOffsets.flatMap((offset) => matchWithTypo(records, offset + 1, query) ?? []);
}
