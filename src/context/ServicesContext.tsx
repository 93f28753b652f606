import { createContext, type ReactElement, type ReactNode } from 'react';
import type { AppServices } from '../config/appServices';
import { useRequiredContext } from './useRequiredContext';

const ServicesContext = createContext<AppServices | null>(null);

interface ServicesProviderProps {
  services: AppServices;
  children: ReactNode;
}

export function ServicesProvider({
  services,
  children,
}: ServicesProviderProps): ReactElement {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesProvider');
}
