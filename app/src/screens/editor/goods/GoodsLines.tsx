import type {FlashListRef} from '@shopify/flash-list';
import type {GoodsLine} from '@stockslip/core/drafts/draft';
import {isCount, stepLine} from '@stockslip/core/drafts/lines';
import {useContext, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PagedList} from '../../../components/lists/PagedList';
import {useDraftReader} from '../../../features/drafts/useDraft';
import {useTax} from '../../../hooks/useTax';
import {useEditor} from '../editorContext';
import {DraftHeader} from '../header/DraftHeader';
import {DraftNotices, useHasNotices} from '../header/DraftNotices';
import {NoLines} from '../NoLines';
import {QuickEntryContext} from '../quick/quickContext';
import {UsualOffer} from '../quick/UsualOffer';
import {useRemoveLine} from '../useRemoveLine';
import {FillCountButton} from './FillCountButton';
import {GoodsLineCard, type LineActions} from './GoodsLineCard';
import {factsOfLines} from './lineFacts';
import {inShownOrder, LONG_LIST, type LastAdded} from './lineOrder';
import {LineSheet, type OpenLine} from './LineSheet';
import {useScrollTo} from './useScrollTo';

interface Props {
  /** The draft's header scrolls with the lines. */
  withHeader: boolean;
  lastAdded?: LastAdded;
}

export function GoodsLines({withHeader, lastAdded}: Props) {
  'use memo';
  const {t} = useTranslation();
  const {draft, figures, refused, inlineErrors, edit} = useEditor();
  const {lineLabel} = useTax();
  const remove = useRemoveLine();
  const readDraft = useDraftReader(draft.id);
  const list = useRef<FlashListRef<GoodsLine>>(null);
  const [opened, setOpened] = useState<OpenLine>();
  const {type} = draft;
  const lines = inShownOrder(draft.lines, lastAdded);

  const actions: LineActions = {
    open: (id, first) => {
      const line = readDraft()?.lines.find(each => each.id === id);
      setOpened(line && {line, first});
    },
    step: (id, step) => edit(current => stepLine(current, id, step)),
    remove,
  };

  useScrollTo(list, lastAdded, 'middle', () =>
    lines.findIndex(line => line.id === lastAdded?.lineId),
  );
  // A card may be taller than the list, and the reason is at its foot.
  useScrollTo(list, refused, 'foot', () =>
    lines.findIndex(line => inlineErrors.lines.has(line.id)),
  );

  const factsOf = factsOfLines({draft, figures, inlineErrors});

  const notices = useHasNotices() && <DraftNotices />;
  const offer = useContext(QuickEntryContext)?.offered && <UsualOffer />;
  const fill = isCount(type) && <FillCountButton />;

  return (
    <>
      <PagedList
        ref={list}
        items={lines}
        nearFirst={lines.length > LONG_LIST}
        keyOf={line => line.id}
        header={
          (withHeader || notices || offer) && (
            <>
              {withHeader && <DraftHeader />}
              {notices}
              {offer}
            </>
          )
        }
        footer={lines.length > 0 && fill}
        empty={
          !offer && (
            <NoLines type={type} message={t('editor.noGoods')}>
              {fill}
            </NoLines>
          )
        }
        renderItem={line => (
          <GoodsLineCard
            {...factsOf(line)}
            rate={lineLabel(line.taxRate)}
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
