import {useEffect, useState, type ReactNode} from 'react';
import {AppState} from 'react-native';
import {useDevices} from '../devices/useDevices';
import {selectServerAddress} from '../features/session/selectors';
import {useSession} from '../hooks/useSession';
import {useAppSelector, useAppStore} from '../store/hooks';
import {createCatalogue} from './catalogue';
import {openCopy} from './openCopy';
import {fileNameOf} from './schema';
import {LocalCopyContext, type LocalCopy} from './useCatalogue';

export function CatalogueProvider({children}: {children: ReactNode}) {
  const store = useAppStore();
  const {sqlite} = useDevices();
  const address = useAppSelector(selectServerAddress);
  const {company, staff} = useSession();
  const [copy, setCopy] = useState<LocalCopy | null>(null);

  useEffect(() => {
    const owner = {address, companyId: company.id, staffId: staff.id};
    const catalogue = createCatalogue(sqlite, fileNameOf(owner));
    return store.dispatch(openCopy(store, owner, catalogue, AppState, setCopy));
  }, [store, sqlite, address, company.id, staff.id]);

  return copy && <LocalCopyContext value={copy}>{children}</LocalCopyContext>;
}
