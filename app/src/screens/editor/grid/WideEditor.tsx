import {documentTypes} from '@stockslip/core/documents/types';
import {memo, useState, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../../components/screen/Screen';
import {UnsavedNotice} from '../../../parts/drafts/UnsavedNotice';
import {useEditorTools} from '../editorContext';
import {useDraftCommands} from '../useDraftCommands';
import type {Sending} from '../useSending';
import {GoodsGrid} from './GoodsGrid';
import {MoneyGrid} from './MoneyGrid';
import {createGridStore} from './typing/state';
import {useAllIn} from './useAllIn';

export const WideEditor = memo(function WideEditor({
  sending,
}: {
  sending: Sending;
}) {
  const {t} = useTranslation();
  const {draftId, type} = useEditorTools();
  const commands = useDraftCommands(draftId, type, sending);
  const [store] = useState(createGridStore);
  // The draft holds neither, so leaving would lose them.
  const unsaved = useSyncExternalStore(store.subscribe, () => {
    const {leftOut, faults} = store.get();
    return leftOut.length + faults.length > 0;
  });
  const isAllIn = useAllIn(store);
  const menu = commands.menu.map(action =>
    action.destructive
      ? action
      : {...action, onPress: async () => (await isAllIn()) && action.onPress()},
  );
  const Grid = documentTypes[type].stock ? GoodsGrid : MoneyGrid;

  return (
    <Screen
      title={t(`common.documentTypes.${type}`)}
      menu={menu}
      scroll={false}
      span="full"
      unsaved={unsaved}
    >
      <UnsavedNotice draftId={draftId} />
      <Grid store={store} commands={commands} />
    </Screen>
  );
});
