import {buildBundle, startProcess} from '../support/builtServer';
import {startDatabaseRelay} from '../support/databaseRelay';

async function startNode(folder, databaseUrl) {
  const relay = await startDatabaseRelay(databaseUrl);
  const start = () => startProcess(folder, relay.url, {POOL_SIZE: '6'});
  let running = await start();
  return {
    /** Undefined while it is down, since its old port may by then be anyone's. */
    url: running.url,
    cutDatabase: relay.cut,
    async killAndRestart() {
      this.url = undefined;
      await running.stop('SIGKILL');
      running = await start();
      this.url = running.url;
    },
    async stop() {
      this.url = undefined;
      await running.stop('SIGKILL');
      relay.stop();
    },
  };
}

/** Two built servers on one database, each of which can be killed or cut off from it. */
export async function startCluster(databaseUrl) {
  const {BUILT_SERVER} = process.env;
  const bundle = BUILT_SERVER ? {folder: BUILT_SERVER} : await buildBundle();
  const nodes = await Promise.all(
    [1, 2].map(() => startNode(bundle.folder, databaseUrl)),
  );
  return {
    nodes,
    async stop() {
      await Promise.all(nodes.map(node => node.stop()));
      await bundle.remove?.();
    },
  };
}
