import { getTown, loadTownTable, NAME_SEPARATOR, type Town } from '../../database/bundled/towns';

/** Returns the most populous bundled town with exactly this name in any language. */
export function findTown(name: string, countryCode?: string): Town {
  const index = loadTownTable().names.findIndex(
    (names, candidate) =>
      names.split(NAME_SEPARATOR).includes(name) &&
      (countryCode === undefined || getTown(candidate).countryCode === countryCode),
  );
  if (index < 0) throw new Error(`No bundled town has name=${name}`);
  return getTown(index);
}
