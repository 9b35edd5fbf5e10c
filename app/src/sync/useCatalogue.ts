import {createContext, useContext} from 'react';
import type {Catalogue} from './catalogue';
import type {Puller} from './puller';
import type {UsualsPuller} from './usualsPuller';

export interface LocalCopy {
  catalogue: Catalogue;
  puller: Puller;
  usuals: UsualsPuller;
}

export const LocalCopyContext = createContext<LocalCopy | null>(null);

function useLocalCopy() {
  const copy = useContext(LocalCopyContext);
  if (!copy) throw new Error('This hook needs a CatalogueProvider above it.');
  return copy;
}

export const useCatalogue = () => useLocalCopy().catalogue;
export const usePuller = () => useLocalCopy().puller;
export const useUsualsPuller = () => useLocalCopy().usuals;
