import {documentTypes, EDITOR_TYPES} from '@stockslip/core/documents/types';
import {expect, test} from 'vitest';
import {en} from '../../app/src/locales/en';
import {serverForFile} from '../support/serverForFile';
import {atTheCounter} from './counter';
import {PLATFORMS} from './phone';

const server = serverForFile();

// Before Android 11, a scroll view takes a focused field for an open keyboard, and may swallow taps.
test.each(PLATFORMS)(
  '%s: every editor, report, place and setting opens',
  async platform => {
    const {shop, phone} = await atTheCounter(server, platform, {version: 28});
    await shop.buy(shop.line('5', '1.00'));
    await shop.sell(shop.line('2', '3.00'), {paid: '1.00'});

    async function visit(name, opensKeypad = false) {
      await phone.tap(name);
      await phone.settle();
      if (opensKeypad) await phone.tap('Close');
      await phone.tap('Back');
    }

    for (const type of EDITOR_TYPES)
      await visit(
        type === 'write_off'
          ? en.losses.writeOff
          : en.common.documentTiles[type],
        documentTypes[type].line === 'spent',
      );

    await phone.tap('Reports');
    const reports = phone.rows();
    expect(reports.length).toBeGreaterThan(15);
    for (const report of [
      ...reports,
      'Dashboard',
      'Close the day',
      'Day-end slip',
    ])
      await visit(report);

    await phone.tap('Documents');
    await visit(/^Harbour Café/);

    await phone.tap('Stock');
    for (const place of [
      'Drafts',
      'Products',
      'Partners',
      'Members',
      'Warnings',
      'Activity',
    ]) {
      await phone.tap('Menu');
      await phone.tap(new RegExp(`^${place}\\b(?!:)`));
      await phone.settle();
    }

    await phone.tap('Menu');
    await phone.tap('Settings');
    const settings = phone
      .rows()
      .filter(
        row => !/^(Language|Theme|Orders|Cash rounding|Sign out)/.test(row),
      );
    expect(settings.length).toBeGreaterThan(10);
    for (const setting of settings) await visit(setting);
  },
);
