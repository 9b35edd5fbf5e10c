export interface KeyPress {
  /** Such as `Enter`, `ArrowDown`, `?`, `Shift+Tab` or `Ctrl+K`. A Mac's Command key counts as Ctrl. */
  chord: string;
  /**
   * What has the focus. An `ownEnterField` has its own use for Enter, as a
   * search or a field of several lines does.
   */
  on: 'field' | 'ownEnterField' | 'control' | 'page';
}

/** Whatever a listener answers with true goes no further. The newest listener is asked first. */
export type Listen<Event> = (listener: (event: Event) => boolean) => () => void;

/** A hardware keyboard, and the focus that it types into. */
export interface Keys {
  /** What is printed on the key that chords call Ctrl. */
  ctrlName: string;
  onPress: Listen<KeyPress>;
  onPaste: Listen<string>;
  /**
   * Puts the focus back where it last was inside a view. If it never was there,
   * it goes to the view's first field where `field` is set, or else to the view.
   */
  focusWithin(view: object, options: {field?: boolean}): void;
}
