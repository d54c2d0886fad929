import { getRoutePath } from '../services/links/spotLink';

/**
 * expo-router decodes the query of a custom-scheme URL without encoding it again, which cuts a name
 * at `&` or `#`. It leaves the query of a route path intact.
 */
export function redirectSystemPath({ path }: { path: string }): string {
  return getRoutePath(path);
}
