import {TEXT_LIMITS} from '@stockslip/core/checks/fields';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {Icon, type IconName} from '../../../../components/basics/Icon';
import {useKeys} from '../../../../components/keys/useKeys';
import {classes} from '../../../../theme/classes';
import {useColors} from '../../../../theme/useColors';
import {useGrid, useGridState} from '../typing/gridContext';
import {leftOutAt} from '../typing/state';
import {Offers} from './Offers';
import {StrayKeys} from './StrayKeys';
import {useColumnNames} from './useColumnNames';
import {useGridInput} from './useGridInput';

interface Props {
  label: string;
  prompt: string;
  icon: IconName;
  /** At its end. */
  children?: ReactNode;
}

/** Adds lines. It is always there, so it also takes the keys for a cell that is not drawn. */
export function EntryRow({label, prompt, icon, children}: Props) {
  const {t} = useTranslation();
  const colors = useColors();
  const grid = useGrid();
  const nameOf = useColumnNames();
  const {field, input} = useGridInput('entry');
  const [focused, setFocused] = useState(false);
  const text = useGridState(state => (state.inCell ? '' : state.text));
  const parked = useGridState(state => leftOutAt(state)?.name);
  const column = useGridState(({cursor}) => cursor?.column);

  useKeys({Escape: grid.escape});

  return (
    <>
      <View
        className={classes(
          'm-1.5 min-h-11 flex-row items-center gap-2 rounded-[10px] border-2 pl-2',
          focused ? 'border-brand bg-canvas' : 'border-transparent',
        )}
      >
        <Icon name={icon} size={18} tone="muted" />
        <TextInput
          {...input}
          ref={field}
          aria-label={label}
          maxLength={TEXT_LIMITS.name}
          value={text}
          placeholder={
            parked && column
              ? t('desk.grid.parked', {column: nameOf(column), name: parked})
              : prompt
          }
          placeholderTextColor={colors.muted}
          onPointerDown={() => column && grid.moveTo(null)}
          onFocus={() => {
            setFocused(true);
            if (grid.store.get().inCell) grid.moveTo(null);
          }}
          onBlur={() => setFocused(false)}
          className="min-w-0 flex-1 self-stretch font-regular text-[16px] text-ink web:outline-none"
        />
        {children}
      </View>
      <Offers />
      <StrayKeys
        onText={stray => {
          field.current?.focus();
          grid.enterText(stray);
        }}
      />
    </>
  );
}
