import type {NavigationState} from '@react-navigation/native';
import {directory, type Destination} from './directory';
import {drawerRouteKey, isTab} from './topLevel';

/** A screen that is open has a key. */
export type Stop = Destination & {key?: string};

/** The tab in view, and then each screen that lies over it. */
export type Trail = [Stop, ...Stop[]];

export const frontOf = (trail: Trail) => trail.at(-1)!;

type Root = NavigationState | undefined;

const stackIn = (root: Root) => root?.routes[0]?.state;

export function trailIn(root: Root) {
  const [tabs, ...over] = stackIn(root)?.routes ?? [];
  const tab = tabs?.state?.routes[tabs.state.index ?? 0] ?? {name: 'Home'};
  return [tab, ...over] as Trail;
}

/** The way to a screen through the menu, so that its Back has somewhere to lead. */
export function trailTo(destination: Destination): Trail {
  const {place} = directory[destination.name];
  const [first, ...rest]: Trail =
    destination.name === place ? [destination] : [{name: place}, destination];
  return isTab(place)
    ? [first, ...rest]
    : [{name: 'Home'}, {...first, key: drawerRouteKey(place)}, ...rest];
}

/** The stack that shows a trail. Given the navigators' state, it keeps the other tabs as they are. */
export function stackOf([tab, ...over]: Trail, root?: Root) {
  const tabs = root && stackIn(root)?.routes[0];
  const routes = (tabs?.state?.routes ?? [tab]).map(({name, key, params}) => ({
    name,
    key,
    params: name === tab.name ? tab.params : params,
  }));
  const index = routes.findIndex(({name}) => name === tab.name);
  return {
    index: over.length,
    routes: [{name: 'Tabs', key: tabs?.key, state: {index, routes}}, ...over],
  };
}

/** The action that shows a trail. A screen with unsaved changes may hold it up. */
export const showing = (trail: Trail, root: Root) => ({
  type: 'RESET',
  payload: stackOf(trail, root),
  target: stackIn(root)?.key,
});
