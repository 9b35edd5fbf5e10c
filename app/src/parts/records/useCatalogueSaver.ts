import type {EditableTable, RecordOf} from '../../sync/puller';
import {useStoreSaved} from '../../sync/useSync';
import type {Saver} from './useRecordForm';

type Mutation<Request, Saved> = readonly [
  (request: Request) => {unwrap(): Promise<Saved>},
  unknown,
];

/** Saves a kind of record that the phone has a copy of. */
export function useCatalogueSaver<Table extends EditableTable, Fields>(
  table: Table,
  [create]: Mutation<{body: NoInfer<Fields> & {id: string}}, RecordOf<Table>>,
  [update]: Mutation<
    {params: {id: string}; body: Partial<NoInfer<Fields>> | {active: boolean}},
    RecordOf<Table>
  >,
): Saver<Fields, RecordOf<Table>> {
  const storeSaved = useStoreSaved();
  return {
    create: body => storeSaved(table, create({body}).unwrap()),
    update: (id, body) =>
      storeSaved(table, update({params: {id}, body}).unwrap()),
  };
}
