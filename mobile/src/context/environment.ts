import { createContext } from 'react';
import type { Adapters } from '../device/device-adapters';
import { useRequiredContext } from './use-required-context';

export interface Environment {
  adapters: Adapters;
  apiUrl: string;
}

export const EnvironmentContext = createContext<Environment | null>(null);

export function useEnvironment(): Environment {
  return useRequiredContext(EnvironmentContext, 'EnvironmentContext');
}

export function useAdapters(): Adapters {
  return useEnvironment().adapters;
}
