import { createContext } from 'react';
import type { Ports } from '../../ports';
import { useProvided } from './provided';

export const PortsContext = createContext<Ports | null>(null);

export const usePorts = (): Ports => useProvided(PortsContext);
