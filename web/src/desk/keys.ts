import type {KeyPress, Keys, Listen} from '@stockslip/app/src/devices/keys';
import {isSeparator, typeSeparator} from '../devices/scanner/separator';

const FIELD = 'input:read-write, textarea:read-write';
const CONTROL = 'button, input, select, a, [role][tabindex="0"]';
const TOGGLE = '[role=checkbox], [role=radio], [role=switch]';
const TAB_STOP =
  ':is(button, input, textarea, [tabindex="0"]):not([tabindex="-1"], :disabled, [inert] *)';
/** Enough to find the way back through a few screens and dialogs. */
const FOCUSES_KEPT = 100;

function chordOf({key, ctrlKey, metaKey, altKey, shiftKey}: KeyboardEvent) {
  const isCharacter = key.length === 1;
  // Windows reports AltGr, which types a character, as Ctrl with Alt.
  if (isCharacter && ctrlKey && altKey) return key;
  const held = [(ctrlKey || metaKey) && 'Ctrl', altKey && 'Alt'].filter(
    Boolean,
  );
  if (isCharacter && held.length === 0) return key;
  if (shiftKey) held.push('Shift');
  return [...held, isCharacter ? key.toUpperCase() : key].join('+');
}

function kindOf(target: Element): KeyPress['on'] {
  if (target.matches(FIELD))
    return target.matches('textarea, [enterkeyhint]')
      ? 'ownEnterField'
      : 'field';
  return target.matches(CONTROL) ? 'control' : 'page';
}

function createListeners<Heard>() {
  const listeners = new Set<(heard: Heard) => boolean>();
  const listen: Listen<Heard> = listener => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  };
  function offer(event: Event, heard: Heard) {
    const taken = [...listeners].reverse().some(listener => listener(heard));
    if (taken) {
      event.preventDefault();
      event.stopImmediatePropagation();
    }
    return taken;
  }
  return {listen, offer};
}

function trackFocus(): Keys['focusWithin'] {
  let recent: HTMLElement[] = [];
  document.addEventListener('focusin', ({target}) => {
    const others = recent.filter(one => one !== target && one.isConnected);
    recent = [target as HTMLElement, ...others].slice(0, FOCUSES_KEPT);
  });

  return (view, {field}) => {
    const area = view as HTMLElement;
    // On a touch screen, a field would raise the keyboard over what has just opened.
    const first =
      field && matchMedia('(pointer: fine)').matches
        ? area.querySelector<HTMLElement>(FIELD)
        : null;
    const last = recent.find(one => one !== area && area.contains(one));
    (last ?? first ?? area).focus({preventScroll: true});
  };
}

/** Goes from a dialog's last control to its first, or back. react-native-web would stop on the scrim between them. */
function wrapTab(event: KeyboardEvent, target: HTMLElement) {
  const dialog = target.closest('[role=dialog]');
  const stops = [
    ...(dialog?.querySelectorAll<HTMLElement>(TAB_STOP) ?? []),
  ].filter(stop => stop.offsetParent);
  if (event.shiftKey) stops.reverse();
  const ahead = event.shiftKey
    ? Node.DOCUMENT_POSITION_PRECEDING
    : Node.DOCUMENT_POSITION_FOLLOWING;
  const atEnd = !stops.some(
    stop => target.compareDocumentPosition(stop) & ahead,
  );
  if (!stops[0] || !atEnd) return;
  event.preventDefault();
  stops[0].focus();
}

export function listenToKeys(): Keys {
  const presses = createListeners<KeyPress>();
  const pastes = createListeners<string>();
  let escapeTaken = false;

  // Fields and buttons stop their keys from bubbling, so these listen on the way down.
  document.addEventListener(
    'keydown',
    event => {
      const target = event.target as HTMLElement;
      // Autofill sends a press with no key, and a <dialog> deals with its own.
      if (!event.key || event.isComposing || target.closest('dialog')) return;
      // Only after a barcode's digits, so that no person types one by mistake.
      if (
        isSeparator(event) &&
        target instanceof HTMLInputElement &&
        /\d{8}/.test(target.value)
      )
        return typeSeparator(target);
      // Held down, these would answer each screen that comes up.
      if (event.repeat && ['Enter', 'Escape'].includes(event.key)) return;
      const taken = presses.offer(event, {
        chord: chordOf(event),
        on: kindOf(target),
      });
      escapeTaken = taken && event.key === 'Escape';
      if (!taken && event.key === 'Tab') wrapTab(event, target);
      // react-native-web presses these on Enter alone, but people expect Space to.
      if (!taken && event.key === ' ' && target.matches(TOGGLE)) {
        event.preventDefault();
        target.click();
      }
    },
    true,
  );
  // A sheet closes as Escape comes up, which it must not if the press had another use.
  document.addEventListener(
    'keyup',
    event => escapeTaken && event.key === 'Escape' && event.stopPropagation(),
    true,
  );
  document.addEventListener(
    'paste',
    event =>
      pastes.offer(event, event.clipboardData?.getData('text/plain') ?? ''),
    true,
  );

  return {
    ctrlName: /Mac|iPad/.test(navigator.userAgent) ? '⌘' : 'Ctrl',
    onPress: presses.listen,
    onPaste: pastes.listen,
    focusWithin: trackFocus(),
  };
}
