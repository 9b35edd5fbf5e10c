import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type ViewProps} from 'react-native';
import {Text} from '../../../../components/basics/Text';
import {Card} from '../../../../components/cards/Card';
import {useStableHandler} from '../../../../hooks/useStableHandler';
import {useEditor} from '../../editorContext';
import {useGrid} from '../typing/gridContext';
import {boxOf, type GridColumn} from './GridRow';

interface Props<Line> extends Pick<ViewProps, 'onLayout'> {
  columns: readonly GridColumn<string>[];
  lines: readonly Line[];
  renderLine: (line: Line, index: number) => ReactElement;
  /** It is brought into view. */
  lastAdded?: {lineId: string};
  /** The entry row, and whatever follows it. */
  children: ReactNode;
}

const LEAST_ROW_HEIGHT = 53;
const NO_ANCHOR = {disabled: true};

export function GridTable<Line extends {id: string}>({
  columns,
  lines,
  renderLine,
  lastAdded,
  onLayout,
  children,
}: Props<Line>) {
  const {t} = useTranslation();
  const {store} = useGrid();
  const {refused, inlineErrors} = useEditor();
  const list = useRef<FlashListRef<Line>>(null);
  const [height, setHeight] = useState(0);

  const show = useStableHandler((row?: string) => {
    const index = lines.findIndex(({id}) => id === row);
    const shown = index >= 0 && list.current?.computeVisibleIndices();
    if (shown && (index <= shown.startIndex || index >= shown.endIndex))
      void list.current?.scrollToIndex({
        index,
        viewPosition: index <= shown.startIndex ? 0 : 1,
        animated: false,
      });
  });
  const showRefused = useStableHandler(() =>
    show(lines.find(({id}) => inlineErrors.lines.has(id))?.id),
  );

  useEffect(() => {
    let seen = store.get();
    return store.subscribe(() => {
      const {cursor, text} = store.get();
      const moved = cursor !== seen.cursor || text !== seen.text;
      seen = store.get();
      if (moved && cursor) show(cursor.row);
    });
  }, [store, show]);
  useEffect(() => show(lastAdded?.lineId), [lastAdded, show]);
  useEffect(showRefused, [refused, showRefused]);

  return (
    <Card flush className="flex-1">
      <View
        role="table"
        aria-label={t('desk.grid.lines')}
        aria-rowcount={lines.length + 1}
        className="min-h-9 shrink"
        onLayout={onLayout}
      >
        <View
          role="row"
          aria-rowindex={1}
          className="min-h-9 flex-row items-center border-b border-muted/15 px-2"
        >
          {columns.map(column => (
            <View key={column.key} role="columnheader" style={boxOf(column)}>
              <Text
                variant="label"
                numberOfLines={1}
                className={column.atLeft ? 'pl-2' : 'pr-2 text-right'}
              >
                {column.title}
              </Text>
            </View>
          ))}
        </View>
        {/* No taller than its lines, so that the entry row follows the last of them. */}
        {lines.length > 0 && (
          <View
            className="shrink"
            style={{height: Math.max(height, lines.length * LEAST_ROW_HEIGHT)}}
          >
            <FlashList
              ref={list}
              role="rowgroup"
              tabIndex={0}
              data={lines}
              drawDistance={LEAST_ROW_HEIGHT * 3}
              keyExtractor={line => line.id}
              renderItem={({item, index}) => renderLine(item, index)}
              keyboardShouldPersistTaps="handled"
              maintainVisibleContentPosition={NO_ANCHOR}
              onCommitLayoutEffect={() =>
                setHeight(
                  list.current?.getChildContainerDimensions().height ?? 0,
                )
              }
            />
          </View>
        )}
      </View>
      {children}
    </Card>
  );
}
