import {ListSkeleton} from '../states/ListSkeleton';
import {ListFrame, useListStates, type ListProps} from './ListFrame';
import {Rows, type RowsProps} from './Rows';

const loading = <ListSkeleton />;

export function PagedList<Item>(props: ListProps<Item> & RowsProps<Item>) {
  const {frame, placeholder, ...paging} = useListStates(props, loading);
  const {error, searched, stale, skeleton, onRetry, toolbar, ...rows} = props;

  return (
    <ListFrame {...frame}>
      <Rows
        {...rows}
        {...paging}
        empty={placeholder}
        underToolbar={Boolean(toolbar)}
      />
    </ListFrame>
  );
}
