import {randomUUID} from 'node:crypto';
import {expect, onTestFinished, test} from 'vitest';
import {createApiClient} from '../../dev/apiClient';
import {newCompany, signIn} from '../support/company';
import {createDatabase} from '../support/database';
import {refusal} from '../support/refusal';
import {startServer} from '../support/server';
import {serverForFile} from '../support/serverForFile';

const server = serverForFile({photoMb: 1});

test('by default the first person creates a company, and after that only an owner', async () => {
  const database = await createDatabase();
  const closed = await startServer(database.url, {signUp: undefined});
  onTestFinished(() => closed.stop().then(database.drop));
  const ruiz = {name: 'Ruiz', currency: 'EUR', timeZone: 'UTC', ownerName: 'A'};
  const create = (user, id) => user.createCompany({body: {...ruiz, id}});
  const mayCreate = async user => (await user.me()).mayCreateCompany;

  const users = await Promise.all([1, 2, 3, 4].map(() => signIn(closed)));
  const ids = users.map(() => randomUUID());
  expect(await mayCreate(users[0])).toBe(true);
  const race = await Promise.allSettled(
    users.map((user, n) => create(user, ids[n])),
  );
  expect(await closed.sql('select from companies')).toHaveLength(1);

  const first = race.findIndex(({status}) => status === 'fulfilled');
  const owner = createApiClient(
    closed.url,
    await create(users[first], ids[first]),
  );
  const {inviteCode} = await owner.createStaff({
    body: {name: 'Bea', roles: ['sales', 'warehouse', 'bookkeeper']},
  });
  const clerk = await signIn(closed, undefined, inviteCode);
  for (const user of [users[(first + 1) % 4], clerk]) {
    expect(await mayCreate(user)).toBe(false);
    expect(await refusal(create(user))).toMatchObject({
      status: 403,
      code: 'sign_up_closed',
    });
  }
  expect(await mayCreate(owner)).toBe(true);
  await create(owner);
  expect(await closed.sql('select from companies')).toHaveLength(2);
});

test('a company’s photos stay within PHOTO_MB, also when sent at once', async () => {
  async function withProducts(count) {
    const {owner} = await newCompany(server);
    const products = await Promise.all(
      Array.from({length: count}, (_, n) =>
        owner.createProduct({body: {code: `P${n}`, name: 'Tea', unit: 'box'}}),
      ),
    );
    return products.map(({id}) => ({
      remove: () => owner.removeProductPhoto({params: {id}}),
      set(kb) {
        const body = new Uint8Array(kb * 1024);
        body.set([0xff, 0xd8, 0xff]);
        return owner.setProductPhoto({params: {id}, body});
      },
    }));
  }

  const photos = await withProducts(5);
  const race = await Promise.allSettled(photos.map(photo => photo.set(512)));
  const stored = photos.filter((_, n) => race[n].status === 'fulfilled');
  const left = photos.find(photo => !stored.includes(photo));
  expect(stored).toHaveLength(2);
  expect(await refusal(left.set(1))).toMatchObject({
    status: 409,
    code: 'photos_full',
    limitMb: 1,
  });

  await stored[0].set(512);
  await (await withProducts(1))[0].set(1024);
  await stored[1].remove();
  expect((await left.set(512)).photoUrl).toMatch(/\/photo/);
});
