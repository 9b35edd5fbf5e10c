import {takesQuickEntry} from '@stockslip/core/drafts/portions';
import {useContext, useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../../components/buttons/action';
import {Sheet} from '../../../components/overlays/Sheet';
import {useStableHandler} from '../../../hooks/useStableHandler';
import {ContentsContext, useEditor} from '../editorContext';
import {QuickEntry} from './QuickEntry';
import {QuickEntryContext, type Start} from './quickContext';
import {useUsual} from './useUsual';

interface Props {
  post: Action;
  onBrowsing?: (browsing: boolean) => void;
  /** The editor's own lines, with the ways in to quick entry. */
  children: ReactNode;
}

/** Whether no line has come or gone since the draft was given its partner. */
function useJustChosen() {
  const {partner, lines} = useEditor().draft;
  const [chosen, setChosen] = useState({id: partner?.id, lines: 0});
  if (chosen.id !== partner?.id)
    setChosen({id: partner?.id, lines: lines.length});
  return lines.length === chosen.lines || lines.length === 0;
}

export function QuickEntryArea({post, onBrowsing, children}: Props) {
  'use memo';
  const {t} = useTranslation();
  const contents = useContext(ContentsContext);
  const {draft} = useEditor();
  const usual = useUsual(draft);
  const justChosen = useJustChosen();
  const [opened, setOpened] = useState<{
    start: Start;
    contents: typeof contents;
  }>();

  const open = useStableHandler((start: Start) => {
    setOpened({start, contents});
    onBrowsing?.(true);
  });
  const close = useStableHandler(() => {
    setOpened(undefined);
    onBrowsing?.(false);
  });
  const available = takesQuickEntry(draft);
  const title = draft.partner?.name ?? t('quick.title');
  const offered = usual.length > 0 && justChosen ? usual : undefined;
  const ways = useMemo(
    () => (available ? {open, offered} : null),
    [available, open, offered],
  );

  return (
    <>
      {/* Under the sheet the lines stay as they were, so that a tap does not pay for drawing them. */}
      <ContentsContext value={opened?.contents ?? contents}>
        <QuickEntryContext value={ways}>{children}</QuickEntryContext>
      </ContentsContext>
      {opened && (
        <Sheet visible large scroll={false} title={title} onClose={close}>
          <QuickEntry
            start={opened.start}
            usual={usual}
            post={post}
            onClose={close}
          />
        </Sheet>
      )}
    </>
  );
}
