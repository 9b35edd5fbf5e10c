import type {Page} from '@stockslip/app/src/devices/page';

const CARRIED = 'carried';

/** This tab, in which every address of the app begins with `base`. */
export const pageAt = (base: string): Page => ({
  visit() {
    const [address = ''] = location.href
      .slice((location.origin + base).length)
      .split('#');
    return {position: 0, ...history.state, address};
  },
  push: ({address, ...state}) => history.pushState(state, '', base + address),
  replace: ({address, ...state}) =>
    history.replaceState(state, '', base + address),
  move: steps => history.go(steps),
  onMove(listener) {
    addEventListener('popstate', listener);
    return () => removeEventListener('popstate', listener);
  },
  setTitle(title) {
    document.title = title;
  },
  askBeforeLeaving() {
    const ask = (event: Event) => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  },
  carry(text) {
    if (text === null) sessionStorage.removeItem(CARRIED);
    else sessionStorage.setItem(CARRIED, text);
  },
  carried: () => sessionStorage.getItem(CARRIED),
});
