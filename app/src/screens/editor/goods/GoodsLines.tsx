import type {FlashListRef} from '@shopify/flash-list';
import type {GoodsLine} from '@stockslip/core/drafts/draft';
import {isCount, stepLine, unitsByProduct} from '@stockslip/core/drafts/lines';
import type {Refused} from '@stockslip/core/drafts/objections';
import {inspectedUnits} from '@stockslip/core/inspection/inspection';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {PagedList} from '../../../components/PagedList';
import {useEditor} from '../editorContext';
import {DraftNotices, hasNotices} from '../header/DraftNotices';
import {NoLines} from '../NoLines';
import {useRemoveLine} from '../useRemoveLine';
import {FillCountButton} from './FillCountButton';
import {GoodsLineCard, type LineActions} from './GoodsLineCard';
import {LineSheet, type OpenLine} from './LineSheet';

interface Props {
  /** Scrolls with the lines. */
  header: ReactNode;
  lastAdded?: GoodsLine;
  refused?: Refused;
}

export function GoodsLines({header, lastAdded, refused}: Props) {
  const {t} = useTranslation();
  const {draft, figures, objections, edit} = useEditor();
  const remove = useRemoveLine();
  const list = useRef<FlashListRef<GoodsLine>>(null);
  const [opened, setOpened] = useState<OpenLine>();
  const {type, lines, inspection} = draft;

  const actions = useMemo(
    (): LineActions => ({
      open: setOpened,
      step: (line, step) => edit(current => stepLine(current, line.id, step)),
      remove,
    }),
    [edit, remove],
  );

  const reveal = useEffectEvent((isWanted: (line: GoodsLine) => boolean) => {
    const index = lines.findIndex(isWanted);
    if (index < 0) list.current?.scrollToTop({animated: true});
    else void list.current?.scrollToIndex({index, viewPosition: 0.5});
  });
  const revealObjection = useEffectEvent(() =>
    reveal(line => objections.lines.has(line.id)),
  );
  useEffect(() => {
    if (lastAdded) reveal(line => line.id === lastAdded.id);
  }, [lastAdded]);
  useEffect(() => {
    if (refused) revealObjection();
  }, [refused]);

  // Worked out for the rows in view only, which is far less than for every product.
  const unitsOf = ({productId}: GoodsLine) =>
    unitsByProduct(figures.lines.filter(line => line.productId === productId))
      .get(productId)
      ?.toString() ?? '0';

  const notices = hasNotices(draft, objections) && <DraftNotices />;
  const fill = isCount(type) && <FillCountButton />;

  return (
    <>
      <PagedList
        ref={list}
        items={lines}
        keyOf={line => line.id}
        header={
          (header || notices) && (
            <>
              {header}
              {notices}
            </>
          )
        }
        footer={lines.length > 0 && fill}
        empty={
          <NoLines type={type} message={t('editor.noGoods')}>
            {fill}
          </NoLines>
        }
        renderItem={line => (
          <GoodsLineCard
            type={type}
            line={line}
            warehouseId={draft.warehouse?.id}
            units={unitsOf(line)}
            inspected={
              inspection?.state === 'partial'
                ? inspectedUnits(inspection, line).toString()
                : undefined
            }
            objection={objections.lines.get(line.id)}
            actions={actions}
          />
        )}
      />
      {opened && (
        <LineSheet
          {...opened}
          onRemove={() => remove(opened.line)}
          onClose={() => setOpened(undefined)}
        />
      )}
    </>
  );
}
