import {NavigationContainerRefContext} from '@react-navigation/native';
import {useContext} from 'react';
import {selectDraftCount} from '../features/drafts/selectors';
import {usePermissions} from '../hooks/usePermissions';
import {useSession} from '../hooks/useSession';
import {isTurnedOn, mayOpen} from '../navigation/directory';
import {
  drawerRouteKey,
  isTab,
  placeIcons,
  type Place,
} from '../navigation/topLevel';
import {showing, trailIn, type Trail} from '../navigation/trail';
import {useWarningCounts} from '../services/warningsApi';
import {useAppSelector} from '../store/hooks';

/** The places that the user may go to, each with the number of things that wait there. */
export function usePlaces() {
  const {roles} = usePermissions();
  const {company} = useSession();
  const counts: Partial<Record<Place, number>> = {
    Drafts: useAppSelector(selectDraftCount),
    Warnings: useWarningCounts().total,
  };
  return (Object.keys(placeIcons) as Place[])
    .filter(name => mayOpen(roles, {name}) && isTurnedOn(company, name))
    .map(name => ({
      name,
      icon: `${placeIcons[name]}-outline` as const,
      count: counts[name],
    }));
}

/** A place replaces whatever lay over the tabs, so that a phone's Back leads from it to them. */
export function useOpenPlace() {
  const container = useContext(NavigationContainerRefContext)!;
  return (name: Place) => {
    const root = container.getRootState();
    const [tab] = trailIn(root);
    const trail: Trail = isTab(name)
      ? [{name}]
      : [tab, {name, key: drawerRouteKey(name)}];
    container.dispatch(showing(trail, root));
  };
}
