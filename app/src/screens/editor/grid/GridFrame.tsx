import type {ReactNode} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {Card} from '../../../components/cards/Card';
import {FocusArea} from '../../../components/keys/FocusArea';
import {Screen} from '../../../components/screen/Screen';
import {UnsavedNotice} from '../../../parts/drafts/UnsavedNotice';
import {useEditorTools} from '../editorContext';
import {Parties} from '../header/DraftHeader';
import {DraftNotices, useHasNotices} from '../header/DraftNotices';
import {HeaderChips} from '../header/HeaderChips';
import {QuickEntryArea} from '../quick/QuickEntryArea';
import type {DraftCommands} from '../useDraftCommands';
import {KeyHints} from './KeyHints';
import {LeftOutRows} from './LeftOutRows';
import {GridButtons} from './side/GridButtons';
import {Totals} from './side/Totals';
import {useGridState} from './typing/gridContext';
import {useAfterTyping} from './useAfterTyping';

export interface GridProps {
  commands: DraftCommands;
}

/** The narrowest window with room for the totals beside the lines. */
const SIDE_BY_SIDE = 1180;

/** Lays out the header, the table and the totals. */
export function GridFrame({
  commands,
  children,
}: Pick<GridProps, 'commands'> & {children: ReactNode}) {
  const beside = useWindowDimensions().width >= SIDE_BY_SIDE;
  const {draftId} = useEditorTools();
  const hasNotices = useHasNotices();
  const afterTyping = useAfterTyping();
  // The draft holds neither, so leaving would lose them.
  const unsaved = useGridState(
    ({leftOut, faults}) => leftOut.length + faults.length > 0,
  );

  return (
    <Screen
      title={commands.title}
      menu={commands.menu.map(one =>
        one.destructive ? one : afterTyping(one),
      )}
      scroll={false}
      span="full"
      unsaved={unsaved}
      footer={!beside && <GridButtons commands={commands} abreast />}
    >
      <UnsavedNotice draftId={draftId} />
      <View
        className={beside ? 'flex-1 flex-row gap-3 p-4' : 'flex-1 gap-1 p-4'}
      >
        <View className={beside ? '-mb-3 flex-1 gap-3' : 'flex-1 gap-3'}>
          {!beside && <Parties />}
          <HeaderChips />
          {hasNotices && <DraftNotices />}
          <LeftOutRows />
          <View className="flex-1">
            {/* After a dialog, the keys go to the grid again. */}
            <FocusArea field className="flex-1">
              <QuickEntryArea post={afterTyping(commands.main)}>
                {children}
              </QuickEntryArea>
            </FocusArea>
            <KeyHints />
          </View>
        </View>
        <View className={beside ? 'w-[300px] gap-3' : 'max-h-[45%]'}>
          {beside && <Parties />}
          <Card flush className={beside ? 'flex-1' : 'shrink'}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="p-3.5"
            >
              <Totals abreast={!beside} />
            </ScrollView>
            {beside && (
              <View className="gap-2.5 px-3.5 pb-3.5">
                <GridButtons commands={commands} />
              </View>
            )}
          </Card>
        </View>
      </View>
    </Screen>
  );
}
