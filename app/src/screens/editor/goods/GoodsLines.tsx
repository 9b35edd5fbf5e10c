import type {FlashListRef} from '@shopify/flash-list';
import type {GoodsLine} from '@stockslip/core/drafts/draft';
import {isCount, stepLine, unitsByProduct} from '@stockslip/core/drafts/lines';
import {inspectedUnits} from '@stockslip/core/inspection/inspection';
import {memo, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PagedList} from '../../../components/PagedList';
import {useEditor} from '../editorContext';
import {DraftHeader} from '../header/DraftHeader';
import {DraftNotices, hasNotices} from '../header/DraftNotices';
import {NoLines} from '../NoLines';
import {useRemoveLine} from '../useRemoveLine';
import {FillCountButton} from './FillCountButton';
import {GoodsLineCard, type LineActions} from './GoodsLineCard';
import {LineSheet, type OpenLine} from './LineSheet';
import {useScrollTo} from './useScrollTo';

interface Props {
  /** The draft's header scrolls with the lines. */
  withHeader: boolean;
  lastAdded?: GoodsLine;
}

export const GoodsLines = memo(function GoodsLines({
  withHeader,
  lastAdded,
}: Props) {
  const {t} = useTranslation();
  const {draft, figures, refused, objections, edit} = useEditor();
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

  useScrollTo(list, lastAdded, () =>
    lines.findIndex(line => line.id === lastAdded?.id),
  );
  useScrollTo(list, refused, () =>
    lines.findIndex(line => objections.lines.has(line.id)),
  );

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
          (withHeader || notices) && (
            <>
              {withHeader && <DraftHeader />}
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
});
