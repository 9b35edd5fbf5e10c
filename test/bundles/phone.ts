import {setTimeout as sleep} from 'node:timers/promises';
import {expect, onTestFinished, vi} from 'vitest';
import {en} from '../../app/src/locales/en';
import {resetRadio} from '../fakes/radio';
import {runOn} from '../fakes/reactNative';
import {launch} from './native/launch';
import {createStorage} from './native/storage';
import {
  attached,
  createViews,
  isCamera,
  isField,
  isModal,
  textOf,
} from './native/views';

export const PLATFORMS = ['android', 'ios'];

const RAW_KEY = new RegExp(`\\b(${Object.keys(en).join('|')})(\\.\\w+)+`, 'g');
const isKey = (path: string) =>
  typeof path
    .split('.')
    .slice(0, -1)
    .reduce((words, part) => words?.[part], en) === 'object';

const ICONS = /\p{Private_Use}/gu;
const nameOf = view =>
  view.props.accessibilityLabel ?? textOf(view).replace(ICONS, '').trim();
const matches = (name: string, wanted: string | RegExp) =>
  typeof wanted === 'string' ? name === wanted : wanted.test(name);

const isUnspoken = ({props}) =>
  props.accessibilityElementsHidden ||
  props.importantForAccessibility === 'no-hide-descendants';

/**
 * A release bundle on a new phone, for the length of one test, driven by what a
 * screen reader would say. An error or a translation key in any frame fails the test.
 */
export function openPhone(
  platform,
  {version = 34, locale = 'en-US', unknownZones = [], printers = []} = {},
) {
  runOn(platform, version);
  resetRadio(...printers);
  const storage = createStorage();
  const system = {
    locale,
    unknownZones,
    faults: new Set(),
    buzzes: [],
    keptAwake: new Set(),
    leftByBack: false,
  };

  function checkWords(mounted) {
    const words = mounted
      .map(({props}) => [
        props.text,
        props.accessibilityLabel,
        props.placeholder,
      ])
      .join();
    for (const path of words.match(RAW_KEY) ?? [])
      if (isKey(path)) system.faults.add(`A raw translation key: ${path}`);
  }

  let views, app;
  function start() {
    views = createViews(platform, checkWords);
    app = launch(platform, {system, storage, views});
  }
  start();
  onTestFinished(() => {
    app.stop();
    expect([...system.faults]).toEqual([]);
  });

  const frontWindow = () =>
    attached(views.root).findLast(isModal) ?? views.root;
  const onScreen = () => attached(frontWindow(), isUnspoken);
  const texts = () =>
    onScreen()
      .filter(view => view.type === 'RCTText')
      .map(nameOf)
      .filter(Boolean);

  const until = (wanted, find) =>
    vi.waitFor(
      () =>
        find() ||
        expect.fail(`Waited for ${wanted}, and saw: ${texts().join(' | ')}`),
      {timeout: 20_000},
    );

  const named = (name, fits) =>
    until(name, () =>
      onScreen().findLast(view => fits(view) && matches(nameOf(view), name)),
    );

  function touch(view) {
    const finger = {identifier: 0, pageX: 1, pageY: 1, target: view.tag};
    const event = {...finger, changedTouches: [finger], timestamp: Date.now()};
    views.send(view, 'topTouchStart', {...event, touches: [finger]});
    views.send(view, 'topTouchEnd', {...event, touches: []});
  }

  function edit(field, text: string) {
    field.text = text.slice(0, field.props.maxLength);
    views.send(field, 'topChange', {
      text: field.text,
      eventCount: ++field.keys,
    });
  }

  const phone = {
    system,
    /** AsyncStorage's rows. */
    stored: storage.rows,
    texts,
    keyboardIsUp: () => views.state.keyboardUp,
    camera: () => until('the camera', () => onScreen().find(isCamera)),

    see: wanted =>
      until(wanted, () => texts().find(text => matches(text, wanted))),
    read: async label => (await named(label, isField)).text,

    /** The names of the list rows that can be tapped. */
    rows: () =>
      onScreen()
        .filter(
          ({props}) => props.role === 'button' && !props.accessibilityLabel,
        )
        .map(nameOf),

    async settle() {
      await sleep(100);
      await until('the end of loading', () =>
        onScreen().every(
          ({props}) => props.accessibilityLabel !== en.common.loading,
        ),
      );
    },

    async tap(name) {
      touch(
        await named(
          name,
          view =>
            view.props.accessible &&
            view.type === 'RCTView' &&
            !view.props.accessibilityState?.disabled,
        ),
      );
      await sleep(20);
    },

    async fill(label, text: string) {
      const field = await named(label, isField);
      touch(field);
      await sleep(20);
      edit(field, text);
      await sleep(20);
    },

    /** Holds a code in front of the camera, which reports it ten times a second. */
    async show(code: string, ms = 100) {
      const camera = await phone.camera();
      for (let held = 0; held < ms; held += 100) {
        views.send(camera, 'topReadCode', {codeStringValue: code});
        await sleep(100);
      }
    },

    /** A handheld scanner types into whatever has the focus. With no field there, its Enter would press a button. */
    async scanByHand(...codes: string[]) {
      await sleep(300);
      for (const key of codes.flatMap(code => [...code, 'Enter'])) {
        const field = views.state.focused;
        if (!attached(frontWindow()).includes(field))
          expect.fail(`No field took the key ${key}.`);
        if (key === 'Enter')
          views.send(field, 'topSubmitEditing', {text: field.text});
        else edit(field, field.text + key);
        await sleep(2);
      }
    },

    /** Android's Back button, which goes to a modal window if one is open. */
    async back() {
      if (isModal(frontWindow())) views.send(frontWindow(), 'topRequestClose');
      else app.emit('hardwareBackPress');
      await sleep(20);
    },

    lock: () => app.leave(),

    /** Kills the app and starts it again. */
    restart() {
      app.stop();
      start();
    },

    async signIn(server, address: string) {
      await phone.fill(en.auth.server.label, new URL(server.url).host);
      await phone.fill(en.auth.address.label, address);
      await phone.tap(en.auth.code.send);
      await phone.see(en.auth.code.title);
      await phone.fill(en.auth.code.label, server.mailbox.codeFor(address));
      await phone.see(en.common.documentTiles.sale);
    },
  };
  return phone;
}
