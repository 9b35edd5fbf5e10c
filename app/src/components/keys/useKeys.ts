import {useContext, useEffect, useEffectEvent} from 'react';
import type {KeyPress, Listen} from '../../devices/keys';
import {useDevices} from '../../devices/useDevices';
import {Presence} from '../overlays/presence';

/** One that returns false leaves the event to others. */
type Handler<Event> = (event: Event) => unknown;

function useWhileInFront<Event>(
  listen: Listen<Event> | undefined,
  handler: Handler<Event>,
) {
  const inFront = useContext(Presence) === 'inFront';
  const hear = useEffectEvent((event: Event) => handler(event) !== false);
  useEffect(() => {
    if (inFront) return listen?.(event => hear(event));
  }, [inFront, listen]);
}

const isTyping = ({chord, on}: KeyPress) =>
  chord.length === 1 && (on === 'field' || on === 'ownEnterField');

/** Answers chords while the screen or sheet around it is in front. A character typed into a field stays there. */
export function useKeys(
  handlers: Record<string, Handler<KeyPress> | undefined>,
) {
  useWhileInFront(useDevices().keys?.onPress, press => {
    const handler = handlers[press.chord];
    return handler && !isTyping(press) ? handler(press) : false;
  });
}

/** Takes pasted text while the screen or sheet around it is in front. */
export function usePaste(handler: Handler<string>) {
  useWhileInFront(useDevices().keys?.onPaste, handler);
}
