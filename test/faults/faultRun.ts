import assert from 'node:assert/strict';
import {audit} from '../support/audit';
import {newCompany} from '../support/company';
import {createDatabase, queryOnce} from '../support/database';
import {createDice} from '../support/dice';
import {startServer} from '../support/server';
import {createCast} from '../support/stories/cast';
import {dayByDay, inARush} from '../support/stories/paces';
import {fullStoryOf, storyOf} from '../support/stories/story';
import {badNetwork} from './badNetwork';
import {checkCompany} from './checks';
import {startCluster} from './cluster';
import {noteOtherSteps} from './history';
import {trade} from './trade';

const WHOLESALE = {tell: fullStoryOf, pace: dayByDay, clients: 8};
/** It takes many clients to make queues for locks on two servers. */
const RUSH = {tell: storyOf, pace: inARush, clients: 40};
const TURNS = [
  WHOLESALE,
  RUSH,
  {...RUSH, tell: fullStoryOf},
  WHOLESALE,
  {...WHOLESALE, tell: storyOf},
];
const STEPS_PER_COMPANY = 1000;

async function run(databaseUrl, steadyServer, nodes, plan) {
  const {seed, documents, kills, companiesAtOnce = 1} = plan;
  const storyDice = createDice(seed);
  const dice = createDice(-seed);
  const counts = {documents: 0, kills: 0};
  const tally = what => void (counts[what] = (counts[what] ?? 0) + 1);
  const network = badNetwork(nodes, dice, tally);

  const spacing = Math.floor(documents / kills);
  let restarted = Promise.resolve();
  function onDocument() {
    const place = ++counts.documents % spacing;
    if (
      place === Math.floor(spacing / 4) ||
      place === Math.floor((spacing * 3) / 4)
    ) {
      tally('database cuts');
      // Not one that is starting, which rightly gives up without its database.
      dice.one(nodes.filter(node => node.url)).cutDatabase();
    }
    if (place !== Math.floor(spacing / 2) || counts.kills === kills) return;
    tally('kills');
    // One at a time, so that a server is always up. The other clients carry on meanwhile.
    return (restarted = restarted.then(() => dice.one(nodes).killAndRestart()));
  }

  async function runCompany({tell, pace, clients}) {
    const story = tell(
      storyDice.below(2 ** 31),
      Math.min(STEPS_PER_COMPANY, documents / 2),
      pace,
    );
    if (storyDice.chance(0.5)) story.allowNegative = [];
    const {owner, company} = await newCompany(steadyServer);
    const ids = await createCast(owner, story);
    const told = await trade(
      story,
      ids,
      clients,
      (...call) => network(owner.tokens, ...call),
      onDocument,
    ).finally(() => restarted);
    assert.ok(told.confirmed.size > 0, 'expected the story to post something');
    await checkCompany(
      databaseUrl,
      {owner, companyId: company.id, ids},
      story,
      told,
      tally,
    );
    for (const {taxes} of told.replies.values())
      if (taxes.length > 0) tally('documents with tax');
    for (const {verdict} of told.refusals)
      tally(`refused: ${verdict.split(' ')[0]}`);
  }

  let turn = 0;
  await Promise.all(
    Array.from({length: companiesAtOnce}, async () => {
      while (counts.documents < documents)
        await runCompany(TURNS[turn++ % TURNS.length]);
    }),
  );

  assert.deepEqual(
    await audit(databaseUrl),
    [],
    'expected balances to equal their ledgers',
  );
  const [{deadlocks}] = await queryOnce(
    databaseUrl,
    'select deadlocks from pg_stat_database where datname = current_database()',
  );
  assert.equal(deadlocks, '0', 'expected no deadlock');
  return counts;
}

/**
 * Posts through killed servers, cut connections and a bad network, and checks
 * the books. The seed fixes the stories; how clients interleave is up to the machine.
 */
export async function faultRun(plan) {
  const database = await createDatabase();
  // Companies and their records are made through a server that nothing happens to.
  const steadyServer = await startServer(database.url);
  const cluster = await startCluster(database.url);
  try {
    await noteOtherSteps(database.url);
    return await run(database.url, steadyServer, cluster.nodes, plan);
  } catch (cause) {
    throw new Error(
      `The fault run failed with seed ${plan.seed}: ${cause.message}`,
      {cause},
    );
  } finally {
    await Promise.all([cluster.stop(), steadyServer.stop()]);
    await database.drop();
  }
}
