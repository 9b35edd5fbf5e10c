import {randomUUID} from 'node:crypto';
import {closingInput} from '@stockslip/core/cash/closing';
import {expect, test, vi} from 'vitest';
import {
  closeDay,
  selectWaitingClosings,
} from '../../../app/src/features/closings/sending';
import {faultyPhone} from '../../support/faultyPhone';
import {serverForFile} from '../../support/serverForFile';
import {openShop} from '../../support/shop';

const server = serverForFile();

const KEY = 'persist:closings';

async function tillWithNoSignal() {
  const {owner} = await openShop(server);
  const [account] = (await owner.listAccounts()).items;
  const phone = faultyPhone();
  const app = await phone.start(owner);
  phone.online = false;
  const close = (counted, id = randomUUID()) =>
    app.dispatch(
      closeDay({
        input: closingInput.parse({id, accountId: account.id, counted}),
        accountName: account.name,
        toAccountName: '',
        salespersonName: 'Olive',
      }),
    );
  return {owner, phone, app, close};
}

const waitingIn = app =>
  selectWaitingClosings(app.getState()).map(({input}) => input.counted);

test('a closing that the device cannot store is not said to wait, and is booked once', async () => {
  const {owner, phone, app, close} = await tillWithNoSignal();
  const id = randomUUID();
  let answers = false;
  phone.fault = async act => {
    if (act.key === KEY && act.name === 'setItem') throw new Error('Full');
    const result = await act.perform();
    if (act.name.startsWith('POST') && !answers) throw new Error('Lost');
    return result;
  };
  await expect(close('80', id)).rejects.toMatchObject({code: 'not_stored'});
  phone.online = true;
  await expect(close('80', id)).rejects.toMatchObject({code: 'not_stored'});
  expect(waitingIn(app)).toEqual([]);

  answers = true;
  expect(await close('80', id)).toMatchObject({id, total: '80.00'});
  expect((await owner.listDocuments()).items).toHaveLength(1);
});

test('a closing is stored by the time that it is said to wait, and a damaged one costs only itself', async () => {
  const {phone, close} = await tillWithNoSignal();
  await close('80');
  await close('90');
  phone.disk.set(KEY, phone.disk.get(KEY).replace('80.00', 'eighty'));

  const restarted = await phone.start();
  await vi.waitFor(() => expect(waitingIn(restarted)).toEqual(['90.00']));
});
