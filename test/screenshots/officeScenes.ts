import {REPORT_NAMES, reports} from '@stockslip/core/reports/definitions';
import type {Phone} from '../support/browserPhone';
import {newAddress} from '../support/company';
import {LONG} from './extremes';
import {importScene} from './importScenes';
import {
  fetching,
  fill,
  goTo,
  ofRecords,
  onPhone,
  row,
  scene,
  scrollTo,
  tap,
  whenWide,
} from './scene';

type Words = Phone['words'];

export function reportScenes({common, reports: words}: Words) {
  const within = {
    dashboard: [scene('dashboard-end', scrollTo(2000))],
    'sales-detail': [
      scene('report-dates', row(`${words.dates}:`)),
      scene('product-picker', row(`${words.filter.productId}:`)),
      scene('report-menu', tap(common.moreActions)),
    ],
    'product-ranking': [scene('report-rows', scrollTo(500))],
  };
  // The demo company has no tax rates.
  const listed = REPORT_NAMES.filter(
    name => name === 'dashboard' || (reports[name].group && name !== 'tax'),
  );

  return [
    scene('reports', goTo('Reports'), [
      scene('day-end', row(words.dayEnd.title)),
      ...listed.map(name => ({
        ...scene(
          name,
          tap(new RegExp(`^${words.names[name]}( ${words.about[name]})?$`)),
          within[name],
        ),
        // They all wait and fail alike.
        fetches: name in within,
      })),
    ]),
  ];
}

export function settingsScenes(words: Words) {
  const {activity, common, settings, staff, lists, auth, print, scanning} =
    words;
  const actionsFor = row(common.actionsFor.replace('{{name}}', LONG.person));
  const list = (name: 'warehouses' | 'accounts' | 'categories') =>
    fetching(
      scene(name, row(settings[name]), [
        scene(`${name}-form`, tap(lists[name].create)),
        ofRecords(
          scene(`${name}-deactivate`, [
            row(common.actionsFor),
            tap(lists.deactivate),
          ]),
        ),
      ]),
    );

  return [
    scene('settings', goTo('Settings'), [
      scene('business-profile', row(words.invoices.profile.title), [
        scene('business-profile-end', scrollTo(2000)),
      ]),
      scene('company', row(settings.company.title), [
        scene('time-zone', row(settings.timeZone.label)),
      ]),
      fetching(
        scene('staff', row(staff.title), [
          scene('staff-form', tap(staff.add)),
          scene('history', [actionsFor, tap(activity.history)]),
          scene('invite', [actionsFor, tap(staff.newInvite)]),
        ]),
      ),
      list('warehouses'),
      list('accounts'),
      list('categories'),
      fetching(
        scene('entry', row(settings.entry), [
          scene('entry-form', row(common.documentTypes.sale)),
        ]),
      ),
      scene('scale-labels', row(scanning.scale.title)),
      fetching(scene('close-books', row(settings.closing.title))),
      importScene(words),
      scene('export', row(settings.export), [
        fetching(scene('journal-accounts', row(words.journal.accounts))),
      ]),
      scene('printer', row(settings.printer), [
        scene('printer-end', scrollTo(2000)),
        scene('charset', row(print.charset)),
      ]),
      scene('settings-end', scrollTo(2000)),
      scene('language', row(settings.language)),
      scene('join', row(auth.join.title)),
      scene('new-company', row(auth.company.another)),
      scene('sign-out', row(auth.signOut.action)),
    ]),
    fetching(
      scene('activity', goTo('Activity'), [
        scene('activity-who', row(`${activity.who}:`)),
        scene('activity-marked', tap(activity.marked)),
      ]),
    ),
    whenWide(
      scene('search', [
        tap(words.desk.search.prompt),
        fill(words.desk.search.field, 'har'),
      ]),
    ),
    {
      ...scene('drawer', onPhone(tap(common.menu))),
      exit: tap(common.places.Home),
    },
  ];
}

export function signInScenes(
  {auth, settings}: Words,
  codeFor: (address: string) => string,
) {
  const address = newAddress();
  return [
    scene('sign-in', []),
    scene('sign-in-invite', [tap(auth.invite.way), tap(auth.invite.join)]),
    scene(
      'sign-in-code',
      [
        tap(auth.address.way),
        fill(auth.address.label, address),
        tap(auth.code.send),
      ],
      [
        scene(
          'create-company',
          [
            phone => phone.fill(auth.code.label, codeFor(address)),
            phone => phone.see(settings.company.currency),
          ],
          [scene('currency', row(settings.company.currency))],
        ),
      ],
    ),
  ];
}
