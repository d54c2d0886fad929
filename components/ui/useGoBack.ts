import { useRouter } from 'expo-router';

import { useNavigateOnce } from './useNavigateOnce';

/** Returns a function that goes back, or to Home when a link opened the screen with no history. */
export function useGoBack(): () => void {
  const router = useRouter();
  const navigateOnce = useNavigateOnce();
  return () => navigateOnce(() => (router.canGoBack() ? router.back() : router.replace('/')));
}
