import type {Editable, RecordOf} from '../../sync/puller';
import {useKeep} from '../../sync/useSync';
import type {Saver} from './useRecordForm';

type Mutation<Request, Saved> = readonly [
  (request: Request) => {unwrap(): Promise<Saved>},
  unknown,
];

/** Saves a kind of record that the phone has a copy of. */
export function useKeptSaver<Topic extends Editable, Fields>(
  topic: Topic,
  [create]: Mutation<{body: NoInfer<Fields> & {id: string}}, RecordOf<Topic>>,
  [update]: Mutation<
    {params: {id: string}; body: Partial<NoInfer<Fields>> | {active: boolean}},
    RecordOf<Topic>
  >,
): Saver<Fields, RecordOf<Topic>> {
  const keep = useKeep();
  return {
    create: body => keep(topic, create({body}).unwrap()),
    update: (id, body) => keep(topic, update({params: {id}, body}).unwrap()),
  };
}
