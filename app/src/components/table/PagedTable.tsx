import {useNavigation, useRoute} from '@react-navigation/native';
import {useContext, type ReactNode} from 'react';
import {View} from 'react-native';
import {isTopLevel} from '../../navigation/topLevel';
import {useKeys} from '../keys/useKeys';
import {ListFrame, useListStates, type ListProps} from '../lists/ListFrame';
import {ScrollClearance} from '../screen/scrollClearance';
import {Table, type TableProps} from './Table';
import {TableSkeleton} from './TableSkeleton';

const NO_ROWS: never[] = [];

type Props<Row, Sort extends string> = ListProps<Row> &
  TableProps<Row, Sort> & {
    /** Stands beside the table, as the chosen row does when it is open. */
    pane?: ReactNode;
  };

/** What a PagedList is in a wide window. */
export function PagedTable<Row, Sort extends string>({
  pane,
  ...props
}: Props<Row, Sort>) {
  const {frame, placeholder, ...paging} = useListStates(
    props,
    <TableSkeleton />,
  );
  const paddingBottom = useContext(ScrollClearance);
  const navigation = useNavigation();
  const rowOpen = Boolean(pane && props.chosen);
  const stays = isTopLevel(useRoute()) || rowOpen;
  useKeys({Escape: stays ? undefined : () => navigation.goBack()});

  return (
    <ListFrame {...frame}>
      <View
        className="flex-1 flex-row gap-4 px-4"
        style={{paddingTop: props.toolbar ? 0 : 16, paddingBottom}}
      >
        <Table
          {...props}
          {...paging}
          rows={props.items ?? NO_ROWS}
          placeholder={placeholder}
          follows={rowOpen}
        />
        {pane}
      </View>
    </ListFrame>
  );
}
