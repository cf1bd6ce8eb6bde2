import { createContext, use } from 'react';

/** What the entry hands to the app: `{ firebase, adapters, scanner }`. */
export const RuntimeContext = createContext(null);

export const useFirebase = () => use(RuntimeContext).firebase;
export const useAdapters = () => use(RuntimeContext).adapters;
export const useScanner = () => use(RuntimeContext).scanner;
