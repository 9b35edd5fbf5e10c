import type {IconName} from '../components/basics/Icon';
import type {StackParams, TabName} from './types';

export const tabIcons = {
  Home: 'home',
  Documents: 'documents',
  Stock: 'cube',
  Reports: 'bar-chart',
} as const satisfies Record<TabName, IconName>;

const drawerIcons = {
  Orders: 'clipboard',
  Drafts: 'create',
  Products: 'pricetags',
  Partners: 'people',
  Members: 'card',
  Warnings: 'warning',
  Activity: 'pulse',
  Settings: 'settings',
} as const satisfies Partial<Record<keyof StackParams, IconName>>;

export type DrawerName = keyof typeof drawerIcons;

export const placeIcons = {...tabIcons, ...drawerIcons};

/** What the menus lead to. */
export type Place = TabName | DrawerName;

export const isTab = (name: string): name is TabName => name in tabIcons;

export const drawerRouteKey = (name: string) => `drawer-${name}`;

/** A tab, or a screen that the drawer opened. Opened from elsewhere, that screen has a way back in place of the menu. */
export const isTopLevel = ({name, key}: {name: string; key?: string}) =>
  isTab(name) || key === drawerRouteKey(name);
