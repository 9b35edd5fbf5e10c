import type {Phone} from '../support/browserPhone';

export type Step = (phone: Phone) => Promise<unknown>;

/** A screen or sheet, and the way to it from the scene that it lies within. */
export interface Scene {
  name: string;
  steps: Step[];
  within: Scene[];
  /** The way out, where that is not Back or Close. */
  exit?: Step;
  /** It is reached through one of the demo company's records. */
  needsRecords?: boolean;
  /** It shows what the server sent, so it can be loading, failed or offline. */
  fetches?: boolean;
  /** A phone has nothing like it. */
  wideOnly?: boolean;
}

export const scene = (
  name: string,
  steps: Step | Step[],
  within: Scene[] = [],
): Scene => ({name, steps: [steps].flat(), within});

export const fetching = (one: Scene): Scene => ({...one, fetches: true});
export const ofRecords = (one: Scene): Scene => ({...one, needsRecords: true});
export const whenWide = (one: Scene): Scene => ({...one, wideOnly: true});

/** Matches a name that begins with these words, whatever fills their {{blanks}}. */
export const startingWith = (words: string) =>
  new RegExp(
    `^${words.replace(/[.*+?^$()|[\]\\]/g, '\\$&').replace(/{{\w+}}/g, '.*')}`,
  );

export const tap =
  (name: string | RegExp): Step =>
  phone =>
    phone.tap(name);

/** A step that a wide window has no need of. */
export const onPhone =
  (step: Step): Step =>
  async phone =>
    phone.wide || step(phone);

/** Taps the first button, or cell of a table, whose name begins so. */
export const row =
  (words: string): Step =>
  ({app}) =>
    app
      .getByRole('button', {name: startingWith(words)})
      .or(app.getByRole('cell', {name: startingWith(words)}))
      .first()
      .click();

export const inSheet =
  (words: string): Step =>
  ({app}) =>
    app
      .getByRole('dialog')
      .getByRole('button', {name: startingWith(words)})
      .first()
      .click();

export const fill =
  (label: string, value: string): Step =>
  phone =>
    phone.fill(label, value);

export const press =
  (key: string): Step =>
  ({page}) =>
    page.keyboard.press(key);

export const goTo =
  (place: Parameters<Phone['goTo']>[0]): Step =>
  phone =>
    phone.goTo(place);

export const scrollTo =
  (top: number): Step =>
  ({app}) =>
    app.evaluate(top => {
      for (const view of document.querySelectorAll('div')) {
        const {overflowY, visibility} = getComputedStyle(view);
        if (overflowY === 'auto' && visibility === 'visible')
          view.scrollTop = top;
      }
    }, top);
