import {documentTypes, hasField} from '@stockslip/core/documents/types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/basics/Text';
import {Tap} from '../../../components/buttons/Tap';
import {KeyCap} from '../../../components/keys/KeyCap';
import {useKeys} from '../../../components/keys/useKeys';
import {Sheet} from '../../../components/overlays/Sheet';
import {useDevices} from '../../../devices/useDevices';
import {useEditorTools} from '../editorContext';

const CHORDS = {
  enter: 'Enter',
  tab: 'Tab',
  arrows: '↑ ↓',
  partner: '@',
  paid: 'F4',
  roundOff: 'F8',
  details: 'F2',
  escape: 'Esc',
  remove: 'Ctrl+Delete',
  undo: 'Ctrl+Z',
  paste: 'Ctrl+V',
  save: 'Ctrl+S',
  print: 'Ctrl+P',
  post: 'Ctrl+Enter',
  all: 'F1',
};
type Name = keyof typeof CHORDS;

const IN_BRIEF: Name[] = ['enter', 'tab', 'arrows', 'partner', 'all'];

/** Names the main keys under the grid, and opens the list of all. */
export function KeyHints() {
  const {t} = useTranslation();
  const {keys} = useDevices();
  const {type, ordering} = useEditorTools();
  const [open, setOpen] = useState(false);
  useKeys({F1: () => setOpen(true)});
  if (!keys) return <View className="h-3" />;

  const lacking: Partial<Record<Name, boolean>> = {
    partner: !hasField(type, 'partnerId'),
    paid: ordering || !hasField(type, 'paid'),
    roundOff: ordering || !hasField(type, 'waived'),
    paste: !documentTypes[type].stock,
  };
  const names = (Object.keys(CHORDS) as Name[]).filter(name => !lacking[name]);
  const inBrief = names
    .filter(name => IN_BRIEF.includes(name))
    .map(name =>
      t('editor.labelled', {
        label: CHORDS[name],
        value: t(`desk.grid.keys.${name}`),
      }),
    );

  return (
    <>
      <Tap
        onPress={() => setOpen(true)}
        className="justify-center self-start rounded-control px-1"
      >
        <Text variant="caption">{inBrief.join('  ·  ')}</Text>
      </Tap>
      <Sheet
        visible={open}
        title={t('desk.grid.keys.all')}
        onClose={() => setOpen(false)}
      >
        {names.map(name => (
          <View key={name} className="flex-row items-center gap-3">
            <Text className="flex-1">{t(`desk.grid.keys.${name}`)}</Text>
            <KeyCap chord={CHORDS[name]} tone="ink" />
          </View>
        ))}
      </Sheet>
    </>
  );
}
