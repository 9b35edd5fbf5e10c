import type {NavigationContainerRef} from '@react-navigation/native';
import type {Roles} from '@stockslip/core/roles/roles';
import {type RefObject} from 'react';
import type {Layer} from '../components/overlays/Overlay';
import type {Page} from '../devices/page';
import {addressOf, destinationOf} from '../navigation/addresses';
import {isTopLevel} from '../navigation/topLevel';
import {
  frontOf,
  showing,
  trailIn,
  trailTo,
  type Stop,
  type Trail,
} from '../navigation/trail';

// React Navigation's own linking adds to the history only when a stack grows, so
// Back would skip every place that was opened from the side bar.

interface Staff {
  id: string;
  roles: Roles;
}

/** Where the page's address leads. One left by another sign-in or company leads Home. */
export function trailAt(page: Page, {id, roles}: Staff) {
  const {address, staffId = id} = page.visit();
  return trailTo(destinationOf(staffId === id ? address : '', roles));
}

/** A screen with no address of its own goes by that of the one below it. */
const addressOfTrail = (trail: Trail) =>
  trail
    .map(addressOf)
    .filter(address => address !== undefined)
    .at(-1) ?? '';

const holds = (trail: Trail, {key}: Stop) =>
  trail.some(stop => stop.key === key);

/** Keeps the screens and the page's history in step, until the result is called. */
export function followHistory(
  page: Page,
  navigation: NavigationContainerRef<ReactNavigation.RootParamList>,
  staff: () => Staff,
  topSheet: RefObject<Layer | null>,
) {
  /** What was shown at each position, since the page was loaded. */
  const shown: (Trail | undefined)[] = [];
  let {position} = page.visit();
  let moving = false;

  /** How far back this screen was last shown, if all that came since lay over it. */
  function stepsBackTo(front: Stop) {
    for (let earlier = position - 1; ; earlier--) {
      const trail = shown[earlier];
      if (!trail || !holds(trail, front)) return 0;
      if (frontOf(trail).key === front.key) return position - earlier;
    }
  }

  function move(steps: number) {
    moving = true;
    page.move(steps);
  }

  function record(how: 'push' | 'replace') {
    const trail = trailIn(navigation.getRootState());
    if (how === 'push') shown.length = ++position;
    shown[position] = trail;
    page[how]({address: addressOfTrail(trail), position, staffId: staff().id});
  }

  function followScreens() {
    if (moving) return;
    const trail = trailIn(navigation.getRootState());
    const before = shown[position] ?? trail;
    const front = frontOf(trail);
    const left = frontOf(before);

    if (left.key === front.key) return record('replace');
    if (isTopLevel(left) || holds(trail, left)) return record('push');
    const steps = stepsBackTo(front);
    if (steps > 0) move(-steps);
    else record(isTopLevel(front) ? 'push' : 'replace');
  }

  function followPage() {
    const from = position;
    const visit = page.visit();
    position = visit.position;
    if (moving) {
      moving = false;
      return followScreens();
    }

    if (topSheet.current && position !== from) {
      move(from - position);
      return topSheet.current.onClose();
    }

    const root = navigation.getRootState();
    const trail = (visit.staffId && shown[position]) || trailAt(page, staff());
    navigation.dispatch(showing(trail, root));
    // A form with unsaved changes has stayed, and is asking whether to discard them.
    const left = frontOf(trailIn(root));
    const stayed =
      !isTopLevel(left) &&
      !holds(trail, left) &&
      holds(trailIn(navigation.getRootState()), left);
    if (stayed && from !== position) move(from - position);
    else shown[position] = undefined;
  }

  record('replace');
  const stops = [
    navigation.addListener('state', followScreens),
    page.onMove(followPage),
  ];
  return () => stops.forEach(stop => stop());
}
