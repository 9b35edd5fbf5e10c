import type {Phone} from './browserPhone';

/** The steps of reading a report, in English. */
export function reportsOn(phone: Phone) {
  const {app, tap, control} = phone;
  const words = async locator =>
    (await locator.innerText()).replace(/\s+/g, ' ');

  return {
    /** From a screen that has the tabs. */
    async open(name: string) {
      await phone.goTo('Reports');
      await tap(new RegExp(`^${name}`));
    },

    async chooseDates(from: string, to: string) {
      await tap(/^Dates:/);
      await tap(/^From/);
      await phone.pickDate(from);
      await tap(/^To\b/);
      await phone.pickDate(to);
      await tap('Show');
    },

    totals: () => words(control('group', 'Totals')),
    slip: () => words(control('region', phone.words.print.preview)),

    /** Each row as a screen reader says it, from the top. The list reuses its rows, so the page's order is no guide. */
    rows: () =>
      app
        .getByRole('button', {name: /, [A-Z]\w+ -?[\d,]+\.\d\d/})
        .evaluateAll(rows =>
          rows
            .sort(
              (a, b) =>
                a.getBoundingClientRect().y - b.getBoundingClientRect().y,
            )
            .map(row => row.ariaLabel),
        ),
  };
}
