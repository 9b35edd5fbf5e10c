import {withdrawalInput} from '../waiting/withdrawals';
import {defineRoutes} from './route';

export const waitingRoutes = defineRoutes({
  withdrawSlip: {
    method: 'POST',
    path: '/withdrawn-slips',
    summary:
      'Note in Activity that a waiting document was changed or deleted after its slip',
    access: 'staff',
    body: withdrawalInput,
    status: 204,
  },
});
