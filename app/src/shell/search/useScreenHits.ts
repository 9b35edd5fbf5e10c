import {EDITOR_TYPES} from '@stockslip/core/documents/types';
import {fold, searchWords} from '@stockslip/core/text/search';
import type {ParseKeys} from 'i18next';
import {useTranslation} from 'react-i18next';
import {useStartDocument} from '../../features/drafts/useStartDocument';
import {usePermissions} from '../../hooks/usePermissions';
import {useSession} from '../../hooks/useSession';
import {
  directory,
  isTurnedOn,
  mayOpen,
  type Destination,
} from '../../navigation/directory';
import type {ScreenName} from '../../navigation/params';
import {placeIcons} from '../../navigation/topLevel';
import {StackActions, useNavigation} from '@react-navigation/native';
import {documentLooks} from '../../parts/documents/documentLooks';
import {useStartOrder} from '../../parts/orders/useStartOrder';
import {useReportNames} from '../../parts/reports/useReportNames';
import {useHasDated} from '../../sync/useHasDated';
import {useOpenPlace} from '../usePlaces';
import type {Hit} from './HitRow';

type Titled = Destination & {title: ParseKeys};
type Named = Hit & {fullName?: string};

const OF_BATCHES: ScreenName[] = ['Expiring', 'Recall'];

const titled: Titled[] = [
  ...Object.entries(directory).flatMap(([name, {title}]) =>
    title ? {name: name as ScreenName, title} : [],
  ),
  {
    name: 'Import',
    params: {kind: 'products'},
    title: 'settings.importProducts',
  },
  {
    name: 'Import',
    params: {kind: 'partners'},
    title: 'settings.importPartners',
  },
  {name: 'Import', params: {kind: 'cards'}, title: 'settings.importMembers'},
  {name: 'Import', params: {kind: 'prices'}, title: 'imports.prices.title'},
  {name: 'Export', title: 'journal.title'},
];

/** The screens and new documents that the user may open and these words name. The very name comes first. */
export function useScreenHits(query: string): Hit[] {
  const {t} = useTranslation();
  const {roles, canPost} = usePermissions();
  const {company} = useSession();
  const {newOrders} = useStartOrder();
  const navigation = useNavigation();
  const hasDated = useHasDated();
  const openPlace = useOpenPlace();
  const {start} = useStartDocument();
  const {offered, titleOf} = useReportNames();

  const documents = EDITOR_TYPES.filter(canPost).map((type): Named => ({
    key: type,
    icon: documentLooks[type].icon,
    title: t(`common.documentTiles.${type}`),
    fullName: t(`common.documentTypes.${type}`),
    note: t('documents.create'),
    open: () => start({type}),
  }));

  const orders = newOrders().map(({kind, icon, onPress}): Named => ({
    key: kind,
    icon,
    title: t(`orders.kinds.${kind}`),
    note: t('orders.create'),
    open: onPress,
  }));

  const destinations: (Destination & {title: string})[] = [
    ...titled.map(screen => ({...screen, title: t(screen.title)})),
    ...offered.map(name => ({
      name: 'Report' as const,
      params: {name},
      title: titleOf(name),
    })),
  ];
  const screens = destinations
    .filter(({name}) => hasDated || !OF_BATCHES.includes(name))
    .filter(
      screen => mayOpen(roles, screen) && isTurnedOn(company, screen.name),
    )
    .map(({name, params, title}): Named => {
      const {place} = directory[name];
      return {
        key: name + title,
        icon: `${placeIcons[place]}-outline`,
        title,
        note: t(name === place ? 'common.menu' : `common.places.${place}`),
        open: () =>
          name === place
            ? openPlace(place)
            : navigation.dispatch(StackActions.push(name, params)),
      };
    });

  const words = searchWords(query);
  const named = [...documents, ...orders, ...screens].filter(
    ({title, fullName = '', note}) => {
      const names = fold(`${title} ${fullName}`);
      return (
        words.every(word => fold(`${names} ${note}`).includes(word)) &&
        (words.length === 0 || words.some(word => names.includes(word)))
      );
    },
  );
  const isExact = ({title, fullName = title}: Named) =>
    Number([title, fullName].some(name => fold(name) === fold(query)));
  return named.sort((a, b) => isExact(b) - isExact(a));
}
