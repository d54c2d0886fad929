import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Database } from '../../database';
import type { Settings } from '../../database/settings';
import type { AppServices } from '../../services/appServices';

interface AppContextValue {
  services: AppServices;
  database: Database;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('useAppContext must be called inside AppProviders');
  return value;
}

export function useServices(): AppServices {
  return useAppContext().services;
}

export function useDatabase(): Database {
  return useAppContext().database;
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useDatabase().settings, (settings) => settings[key]);
}
