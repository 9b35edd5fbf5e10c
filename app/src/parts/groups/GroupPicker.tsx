import {fold} from '@stockslip/core/text/search';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Option} from '../../components/buttons/action';
import {CheckRow} from '../../components/choices/CheckRow';
import {SearchField} from '../../components/inputs/SearchField';
import {Sheet} from '../../components/overlays/Sheet';
import {useProductGroups} from '../../sync/useProductGroups';

/** With no more groups than this, all are listed at once. Past it, the first level is, and a search finds the rest. */
const LISTED_AT_ONCE = 60;
const WORTH_SEARCHING = 12;

interface Props<Other> {
  visible: boolean;
  title?: string;
  value: string | NoInfer<Other>;
  /** Choices that come before the groups, such as "All" or "No group". */
  others?: Option<Other>[];
  footer?: ReactNode;
  onPick: (value: string | Other) => void;
  /** Called after a pick too. */
  onClose: () => void;
}

/** A sheet of the active groups, each with its sub-groups beneath it. */
export function GroupPicker<Other = never>({
  visible,
  title,
  footer,
  onClose,
  onPick,
  ...choices
}: Props<Other>) {
  const {t} = useTranslation();
  return (
    <Sheet
      visible={visible}
      title={title ?? t('groups.one')}
      footer={footer}
      onClose={onClose}
    >
      <Choices<Other>
        {...choices}
        onPick={picked => {
          onClose();
          onPick(picked);
        }}
      />
    </Sheet>
  );
}

function Choices<Other>({
  value,
  others = [],
  onPick,
}: Pick<Props<Other>, 'value' | 'others' | 'onPick'>) {
  const {t} = useTranslation();
  const {inOrder, labelOf, pathOf} = useProductGroups();
  const [query, setQuery] = useState('');
  const sought = fold(query.trim());
  const openId = typeof value === 'string' && pathOf(value)[0]?.id;
  const listed = sought
    ? inOrder
        .filter(({id}) => fold(labelOf(id)).includes(sought))
        .slice(0, LISTED_AT_ONCE)
    : inOrder.filter(
        ({parentId}) =>
          inOrder.length <= LISTED_AT_ONCE || !parentId || parentId === openId,
      );

  return (
    <>
      {inOrder.length > WORTH_SEARCHING && (
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('groups.search')}
        />
      )}
      <View role="radiogroup" aria-label={t('groups.one')}>
        {others.map(other => (
          <CheckRow
            key={other.label}
            role="radio"
            label={other.label}
            checked={other.value === value}
            onPress={() => onPick(other.value)}
          />
        ))}
        {listed.map(({id, name, parentId}) => (
          <View
            key={id}
            className={
              parentId && !sought ? 'ml-2 border-l border-line pl-4' : ''
            }
          >
            <CheckRow
              role="radio"
              label={sought ? labelOf(id) : name}
              checked={id === value}
              onPress={() => onPick(id)}
            />
          </View>
        ))}
      </View>
    </>
  );
}
