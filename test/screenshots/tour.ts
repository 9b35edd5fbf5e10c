import type {Request} from 'playwright-core';
import type {Phone} from '../support/browserPhone';
import {brokenWords} from './brokenWords';
import type {Scene} from './scene';

export interface Picture {
  name: string;
  png: Buffer;
}

interface Options {
  /** Under screenshots/. */
  folder: string;
  wanted(scene: Scene): boolean;
  /** Some requests will never be answered, so none is waited for. */
  unanswered?: boolean;
}

const STILL_MS = 150;

/** Only the scenes that are wanted, and those on the way to one. */
const pruned = (
  scenes: Scene[],
  wanted: Options['wanted'],
  needsRecords?: boolean,
): Scene[] =>
  scenes
    .map(scene => ({needsRecords, ...scene}))
    .map(scene => ({
      ...scene,
      within: pruned(scene.within, wanted, scene.needsRecords),
    }))
    .filter(scene => wanted(scene) || scene.within.length > 0);

export const anyWanted = (scenes: Scene[], wanted: Options['wanted']) =>
  pruned(scenes, wanted).length > 0;

/** Goes through the scenes on one phone. Gives their pictures, and what axe and the console found wrong. */
export async function tour(
  phone: Phone,
  scenes: Scene[],
  {folder, wanted, unanswered}: Options,
) {
  const {
    app,
    page,
    words: {common},
  } = phone;
  const pictures: Picture[] = [];
  const faults: string[] = [];

  const underWay = new Set<Request>();
  page.on(
    'request',
    request => request.resourceType() === 'xhr' && underWay.add(request),
  );
  page.on('requestfinished', request => underWay.delete(request));
  page.on('requestfailed', request => underWay.delete(request));

  async function standStill() {
    for (let before; ; await page.waitForTimeout(STILL_MS)) {
      const now = await app.locator('body').innerHTML();
      if (now === before && (unanswered || underWay.size === 0)) return;
      before = now;
    }
  }

  /** Each screen in the stack has one Back, and each open sheet one Close. */
  const depth = () =>
    app
      .locator(
        `[aria-label="${common.back}"], [role=dialog] [aria-label="${common.close}"]`,
      )
      .count();

  async function leave() {
    const inSheet = await app.getByRole('dialog').isVisible();
    await phone.tap(inSheet ? common.close : common.back);
    if (await phone.control('button', common.discard).isVisible())
      await phone.tap(common.discard);
  }

  async function visit(scene: Scene) {
    const {name, steps, within} = scene;
    const from = await depth();
    for (const step of steps)
      await step(phone).catch(cause => {
        throw new Error(`${folder}/${name} was not reached. ${cause.message}`);
      });
    await standStill();
    if (wanted(scene)) {
      pictures.push({name, png: await phone.screenshot(`${folder}/${name}`)});
      for (const fault of [
        ...(await phone.accessProblems()),
        ...(await app.evaluate(brokenWords)).map(
          word => `“${word}” is split or cut short`,
        ),
        ...phone.errors.splice(0),
      ])
        faults.push(`${folder}/${name}: ${fault}`);
    }
    for (const inner of within) await visit(inner);
    await scene.exit?.(phone);
    if ((await depth()) > from) await leave();
  }

  for (const scene of pruned(scenes, wanted)) {
    await visit(scene).catch(async error => {
      faults.push(error.message);
      await phone.screenshot(`failed/${folder}-${scene.name}`);
      await phone.restart();
      underWay.clear();
    });
  }
  return {pictures, faults};
}
