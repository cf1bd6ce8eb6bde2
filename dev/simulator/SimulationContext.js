import { createContext, use } from 'react';
import { useStore } from 'zustand';

export const SimulationContext = createContext(null);

/** The simulation's actions, and its `phone`. */
export const useSimulation = () => use(SimulationContext);
export const useSimulationState = (select) => useStore(useSimulation(), select);
export const usePhoneState = (select) => useStore(useSimulation().phone, select);
