import { useEffect } from 'react';

import { useServices } from '../root/appContext';

export function useKeepAwake(tag: string, isActive: boolean): void {
  const { keepAwake } = useServices();
  useEffect(() => {
    if (!isActive) return;
    keepAwake.activate(tag);
    return () => keepAwake.deactivate(tag);
  }, [isActive, keepAwake, tag]);
}
