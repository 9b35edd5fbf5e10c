import {unitOffered} from '@stockslip/core/drafts/portions';
import {useMemo, useState, type Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {View, type TextInput} from 'react-native';
import {Text} from '../../../components/basics/Text';
import {Button} from '../../../components/buttons/Button';
import {SearchField} from '../../../components/inputs/SearchField';
import {useWide} from '../../../hooks/useLayout';
import {usePermissions} from '../../../hooks/usePermissions';
import {GroupChips} from '../../../parts/groups/GroupChips';
import type {ScanHandler} from '../../../parts/scanning/scanReply';
import {useKeyboardScanner} from '../../../parts/scanning/useKeyboardScanner';
import {useProductSearch} from '../../../sync/useSearch';
import {useEditorTools} from '../editorContext';
import {productsOffered} from '../goods/offers';
import {ProductRows} from './ProductRows';
import type {Start} from './quickContext';
import type {QuickList} from './useQuickList';
import {useTakeUsual} from './useTakeUsual';
import type {UsualPortions} from './useUsual';

interface Props {
  start: Start;
  usual: UsualPortions;
  lastChosen?: string;
  quickList: QuickList;
  searchField: Ref<TextInput>;
  onScan: ScanHandler;
  onCreate: (name: string) => void;
}

/** Chooses which products quick entry lists: a group's, the partner's usual, or a search's among all. */
export function ProductBrowser({
  start,
  usual,
  lastChosen,
  quickList,
  searchField,
  onScan,
  onCreate,
}: Props) {
  'use memo';
  const {t} = useTranslation();
  const {can} = usePermissions();
  const {type} = useEditorTools();
  const wide = useWide();
  const takeUsual = useTakeUsual();
  const [text, setText] = useState('');
  const [groupId, setGroupId] = useState<string>();
  const [usualChosen, setUsualChosen] = useState(start === 'usual');
  const keyboardScanner = useKeyboardScanner(onScan, text, setText);

  const q = text.trim();
  const asUsual = usualChosen && usual.length > 0 && !q;
  const search = useProductSearch({
    ...productsOffered(type, q),
    ...(!q && {groupId, active: true}),
  });

  const usualProducts = useMemo(
    () => [...new Set(usual.map(({product}) => product))],
    [usual],
  );
  const empty = (
    <View className="gap-3 py-6">
      <Text tone="muted" className="text-center">
        {q
          ? t('editor.noMatch', {query: q})
          : t(groupId ? 'quick.noneInGroup' : 'quick.noProducts')}
      </Text>
      {can('editProducts') && !groupId && (
        <Button
          label={t('editor.createProduct')}
          icon="add"
          onPress={() => onCreate(q)}
        />
      )}
    </View>
  );
  const list = asUsual
    ? {
        items: usualProducts,
        skeleton: false,
        empty: null,
        header: (
          <Button
            label={t('quick.usual.addAll')}
            icon="checkmark-done-outline"
            variant="ghost"
            className="-my-3"
            onPress={() => quickList.inTurn(() => takeUsual(usual))}
          />
        ),
      }
    : {...search, empty};

  /** At a keyboard, Enter takes the only match. */
  function submit(typed: string) {
    const [product, another] = search.items ?? [];
    const sure = q === typed.trim() && q !== '' && !search.stale && !another;
    if (!wide || !product || !sure || /^\d{7,}$/.test(q))
      return keyboardScanner.onSubmit(typed);
    const theirs = usual.find(one => one.product.id === product.id)?.pack;
    const pack = unitOffered(product, type, {theirs, lastChosen});
    quickList.add([{product, pack, qty: '1'}]);
  }

  function choose(id: string | undefined, ofUsual = false) {
    setText('');
    setGroupId(id);
    setUsualChosen(ofUsual);
  }

  return (
    <View className="flex-1">
      <View className="z-10 -mb-2 gap-3 bg-surface px-4 pb-1.5">
        <SearchField
          {...keyboardScanner}
          ref={searchField}
          placeholder={t('quick.search')}
          selectTextOnFocus
          onFocus={quickList.leave}
          onSubmit={submit}
        />
        <GroupChips
          value={q ? undefined : groupId}
          onChange={choose}
          other={
            usual.length > 0
              ? {
                  label: t('quick.usual.title'),
                  icon: 'repeat-outline',
                  selected: asUsual,
                  onPress: () => choose(undefined, true),
                }
              : undefined
          }
        />
      </View>
      <ProductRows
        key={String(asUsual)}
        list={list}
        usual={usual}
        asUsual={asUsual}
        lastChosen={lastChosen}
        quickList={quickList}
      />
    </View>
  );
}
