import { createContext, useContext } from 'react';

/** The few words that the kit's own controls need. The app provides them. */
export type KitLabels = { readonly back: string; readonly cancel: string };

export const KitLabelsContext = createContext<KitLabels>({ back: '', cancel: '' });

export const useKitLabels = (): KitLabels => useContext(KitLabelsContext);
