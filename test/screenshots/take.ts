// npm run screenshots                      every scene in every set, into screenshots/
// npm run screenshots -- --sets full-es    the sets whose name matches
// npm run screenshots -- --scenes '^sale'  the scenes whose name matches
// npm run screenshots -- --manual          the manual's pictures, into docs/images/; --sets narrows them too
import {fileURLToPath} from 'node:url';
import {parseArgs} from 'node:util';
import {en} from '../../app/src/locales/en';
import {
  ACCOUNTANT,
  DEMO_LOGINS,
  DEMO_OWNER,
  TAXED_OWNER,
} from '../../dev/demo/logins';
import {seedDemo, seedTaxedDemo} from '../../dev/demo/seed';
import {launchChromium} from '../support/browserChromium';
import {
  startPhone,
  type Phone,
  type PhoneOptions,
} from '../support/browserPhone';
import {servePage} from '../support/browserSetup';
import {addStaff, newCompany, signIn} from '../support/company';
import {createDatabase} from '../support/database';
import {withPrinter} from '../support/paper';
import {startServer} from '../support/server';
import {openShop} from '../support/shop';
import {batchScenes} from './batchScenes';
import {billScenes} from './billScenes';
import {browserScenes} from './browserScenes';
import {closingScenes} from './closingScenes';
import {settlementScenes} from './settlementScenes';
import {checkoutScenes} from './checkoutScenes';
import {customerPriceScenes} from './customerPriceScenes';
import {addExtremes} from './extremes';
import {groupScenes} from './groupScenes';
import {keeperScenes} from './keeperScenes';
import {labelScenes, priceListScenes} from './labelScenes';
import {lossScenes} from './lossScenes';
import {MANUAL_PICTURES} from './manualPictures';
import {marginScenes} from './marginScenes';
import {reportScenes, settingsScenes, signInScenes} from './officeScenes';
import {orderScenes} from './orderScenes';
import {pickingScenes} from './pickingScenes';
import {recordScenes} from './recordScenes';
import {PLAIN_HTTP_ARGS, serveRelease} from './release';
import type {Scene} from './scene';
import {SETS, SIZES, STATES} from './sets';
import {saveStrip} from './strip';
import {quickScenes} from './quickScenes';
import {taxedTradeScenes} from './taxedTradeScenes';
import {
  accountantScenes,
  taxedRecordScenes,
  taxSetupScenes,
} from './taxSetupScenes';
import {anyWanted, tour} from './tour';
import {tradeScenes} from './tradeScenes';
import {troubleScenes} from './troubleScenes';
import {waitingScenes} from './waitingScenes';

const PER_SHEET = 8;
const SELLER = DEMO_LOGINS.find(({role}) => role === 'sales')!;

const {values: options} = parseArgs({
  options: {
    sets: {type: 'string', default: ''},
    scenes: {type: 'string', default: ''},
    manual: {type: 'boolean'},
  },
});
const inRepository = (path: string) =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

const [page, browser] = await Promise.all([
  servePage(),
  launchChromium(PLAIN_HTTP_ARGS),
]);
const database = await createDatabase();
const server = await startServer(database.url);
const {url, mailbox} = server;
const faults: string[] = [];
let release: Awaited<ReturnType<typeof serveRelease>> | undefined;

const openPhone = (user, look: PhoneOptions) =>
  startPhone(browser, page.url, user, {
    ...look,
    storage: {...withPrinter(), ...look.storage},
  });

// Phones that shared one sign-in would end it for each other.
async function signInAfresh({address}) {
  await server.sql('delete from sign_in_limits');
  return signIn(server, address);
}

const everyone = {
  nobody: async () => server,
  newcomer: async () => (await newCompany(server)).owner,
  owner: () => signInAfresh(DEMO_OWNER),
  taxedOwner: () => signInAfresh(TAXED_OWNER),
  accountant: () => signInAfresh(ACCOUNTANT),
};

async function takeForManual() {
  for (const {name, user, theme, size, scenes, shows} of MANUAL_PICTURES) {
    if (!new RegExp(options.sets).test(name)) continue;
    const phone = await openPhone(await everyone[user](), {theme, size});
    const found = await tour(phone, scenes, {
      folder: `manual-${name}`,
      wanted: scene => shows.includes(scene.name),
    });
    await phone.close();
    faults.push(...found.faults);

    const pictures = shows.flatMap(shown =>
      found.pictures.filter(picture => picture.name === shown),
    );
    if (pictures.length !== shows.length) {
      faults.push(`${name}.png lacks a scene, and was left as it was`);
      continue;
    }
    const path = inRepository(`docs/images/${name}.png`);
    await saveStrip(browser, pictures, path, pictures.length);
    console.log(`docs/images/${name}.png`);
  }
}

// The release is slow to build, so that waits until a set needs it.
async function openRelease(look: PhoneOptions) {
  release ??= await serveRelease(browser, database.url);
  await server.sql('delete from sign_in_limits');
  return release.openTab(SELLER.address, look);
}

async function takeSets() {
  await addExtremes(await everyone.owner());
  const depot = await openShop(server);
  const users = {
    ...everyone,
    keeper: () => addStaff(depot.owner, 'Wen', ['warehouse']),
  };

  for (const set of SETS) {
    const [state, language, theme, size, textSize] = set;
    const {user, shows, uncopied = false, arrange, unanswered} = STATES[state];
    const folder = set.join('-');
    const wanted = (scene: Scene) =>
      shows(scene) &&
      (!scene.wideOnly || SIZES[size].width >= SIZES.tablet.width) &&
      new RegExp(options.scenes).test(scene.name);
    const scenesIn = (words: Phone['words']) => {
      if (user === 'nobody') return signInScenes(words, mailbox.codeFor);
      if (user === 'keeper') return keeperScenes(words, depot, mailbox.codeFor);
      if (user === 'taxedOwner')
        return [
          ...taxedRecordScenes(words),
          ...taxedTradeScenes(words),
          ...closingScenes(words),
          ...settlementScenes(words),
          ...groupScenes(words),
          ...billScenes(words),
          ...orderScenes(words),
          ...pickingScenes(words),
          ...quickScenes(words),
          ...customerPriceScenes(words),
          ...checkoutScenes(words),
          ...lossScenes(words),
          ...marginScenes(words),
          ...batchScenes(words),
          ...labelScenes(words),
          ...priceListScenes(words),
        ];
      if (user === 'accountant') return accountantScenes(words);
      if (user === 'seller') return browserScenes(words);
      return [
        tradeScenes,
        recordScenes,
        reportScenes,
        settingsScenes,
        taxSetupScenes,
        waitingScenes,
        troubleScenes,
      ].flatMap(area => area(words));
    };
    if (
      !new RegExp(options.sets).test(folder) ||
      !anyWanted(scenesIn(en), wanted)
    )
      continue;

    const look = {
      language,
      theme,
      size: SIZES[size],
      fontScale: textSize / 100,
      storage: {'switch:offline': String(uncopied)},
    };
    const phone = await (user === 'seller'
      ? openRelease(look)
      : openPhone(await users[user](), look));
    await arrange?.(phone, url);
    const found = await tour(phone, scenesIn(phone.words), {
      folder,
      wanted,
      unanswered,
    });
    await phone.close();

    for (let at = 0; at < found.pictures.length; at += PER_SHEET)
      await saveStrip(
        browser,
        found.pictures.slice(at, at + PER_SHEET),
        inRepository(`screenshots/${folder}-${at / PER_SHEET + 1}.png`),
      );
    faults.push(...found.faults);
    console.log(
      `${folder}: ${found.pictures.length} pictures, ${found.faults.length} faults`,
    );
  }
}

try {
  for (const seed of [seedDemo, seedTaxedDemo])
    await seed({url, readCode: mailbox.codeFor}, server.clock);
  await (options.manual ? takeForManual() : takeSets());
} finally {
  await browser.close();
  await Promise.all([page.close(), server.stop(), release?.stop()]);
  await database.drop();
}

for (const fault of faults) console.error(fault);
process.exitCode = faults.length > 0 ? 1 : 0;
