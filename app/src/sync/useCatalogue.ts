import {createContext, useContext} from 'react';
import type {Catalogue} from './catalogue';
import type {Puller} from './puller';

export interface LocalCopy {
  catalogue: Catalogue;
  puller: Puller;
}

export const LocalCopyContext = createContext<LocalCopy | null>(null);

function useLocalCopy() {
  const copy = useContext(LocalCopyContext);
  if (!copy) throw new Error('This hook needs a CatalogueProvider above it.');
  return copy;
}

export const useCatalogue = () => useLocalCopy().catalogue;
export const usePuller = () => useLocalCopy().puller;
