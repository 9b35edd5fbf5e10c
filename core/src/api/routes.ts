import {activityRoutes} from './activity';
import {authRoutes} from './auth';
import {batchesRoutes} from './batches';
import {billsRoutes} from './bills';
import {cashRoutes} from './cash';
import {bulkRoutes} from './bulk';
import {documentsRoutes} from './documents';
import {handoverRoutes} from './handover';
import {importsRoutes} from './imports';
import {journalRoutes} from './journal';
import {marginsRoutes} from './margins';
import {labelsRoutes} from './labels';
import {ordersRoutes} from './orders';
import {pickingRoutes} from './picking';
import {pricesRoutes} from './prices';
import {printoutsRoutes} from './printouts';
import {recordsRoutes} from './records';
import {reportsRoutes} from './reports';
import {staffRoutes} from './staff';
import {stockRoutes} from './stock';
import {syncRoutes} from './sync';
import {usualsRoutes} from './usuals';
import {vansRoutes} from './vans';
import {waitingRoutes} from './waiting';
import {warningsRoutes} from './warnings';

/** The whole HTTP contract. The server, its OpenAPI document and the app all read it. */
export const routes = {
  ...authRoutes,
  ...staffRoutes,
  ...recordsRoutes,
  ...pricesRoutes,
  ...stockRoutes,
  ...batchesRoutes,
  ...syncRoutes,
  ...usualsRoutes,
  ...warningsRoutes,
  ...marginsRoutes,
  ...bulkRoutes,
  ...documentsRoutes,
  ...ordersRoutes,
  ...pickingRoutes,
  ...cashRoutes,
  ...vansRoutes,
  ...billsRoutes,
  ...handoverRoutes,
  ...reportsRoutes,
  ...printoutsRoutes,
  ...labelsRoutes,
  ...importsRoutes,
  ...journalRoutes,
  ...activityRoutes,
  ...waitingRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;
