import {routes} from '@stockslip/core/api/routes';
import {refuseProblems} from '@stockslip/core/checks/refusal';
import {entryConfigProblems} from '@stockslip/core/records/entryConfig';
import type {MemoryContext} from '../context';

export function serveEntryConfigs({serve, companyOf}: MemoryContext) {
  serve(routes.getEntryConfig, async ({params, caller}) =>
    companyOf(caller).configOf(params.type),
  );

  serve(routes.updateEntryConfig, async ({params: {type}, body, caller}) => {
    const {records, entryConfigs, configOf} = companyOf(caller);
    refuseProblems(
      entryConfigProblems(body, {
        defaultWarehouseId: records.warehouses.get(
          body.defaultWarehouseId ?? '',
        ),
        defaultAccountId: records.accounts.get(body.defaultAccountId ?? ''),
      }),
    );
    entryConfigs.set(type, {...configOf(type), ...body});
    return configOf(type);
  });
}
