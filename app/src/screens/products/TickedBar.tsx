import {MOST_PRODUCTS} from '@stockslip/core/bulk/steps';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../components/basics/Text';
import {Button} from '../../components/buttons/Button';
import {ButtonRow} from '../../components/buttons/ButtonRow';
import {Tap} from '../../components/buttons/Tap';
import {useToast} from '../../components/feedback/useToast';
import {ActionSheet} from '../../components/overlays/ActionSheet';
import {useAttempt} from '../../hooks/useAttempt';
import {useCount} from '../../hooks/useCount';
import {idOf} from '../../parts/lists/listTable';
import type {ProductFilter} from '../../sync/search';
import {useCatalogue} from '../../sync/useCatalogue';
import {useProductCount} from './useProductCount';
import type {TickedAction} from './useTickedActions';
import type {Ticking} from './useTicking';

interface Props {
  ticking: Ticking;
  filter: ProductFilter;
  actions: TickedAction[];
}

/** Acts on the ticked products, or while none is ticked on all that the search and filters show. */
export function TickedBar({ticking, filter, actions}: Props) {
  const {t} = useTranslation();
  const counted = useCount();
  const catalogue = useCatalogue();
  const attempt = useAttempt();
  const toast = useToast();
  const shown = useProductCount(filter);
  const [menuOpen, setMenuOpen] = useState(false);
  const ticked = [...(ticking.ticked ?? [])];

  const withIds = (
    read: () => Promise<string[]> | string[],
    use: (ids: string[]) => void,
  ) =>
    attempt(async () => {
      const ids = await read();
      if (ids.length <= MOST_PRODUCTS) return use(ids);
      toast({
        message: t('bulk.tooMany', {n: counted(MOST_PRODUCTS).n}),
        tone: 'caution',
      });
    });
  const allShown = async () =>
    (await catalogue.searchProducts(filter, {limit: MOST_PRODUCTS + 1})).map(
      idOf,
    );

  const [first, ...others] = actions.map(({run, ...action}) => ({
    ...action,
    onPress: () =>
      withIds(ticked.length > 0 ? () => ticked : allShown, ids => {
        run(ids);
        ticking.stop();
      }),
  }));
  const nothing = ticked.length === 0 && shown === 0;
  const link = (label: string, onPress: () => void) => (
    <Tap onPress={onPress} className="-my-2 items-center justify-center">
      <Text variant="caption" weight="semibold" tone="accent">
        {label}
      </Text>
    </Tap>
  );

  return (
    <>
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-1">
        <Text variant="strong" aria-live="polite" className="shrink grow">
          {ticked.length > 0
            ? t('bulk.ticked', counted(ticked.length))
            : shown === undefined
              ? '…'
              : t('bulk.allShown', counted(shown))}
        </Text>
        {ticked.length > 0 && link(t('common.clear'), ticking.start)}
        {link(t('bulk.tickAll'), () => withIds(allShown, ticking.add))}
      </View>
      <ButtonRow>
        {others.length > 0 && (
          <Button
            label={t('common.more')}
            variant="secondary"
            disabled={nothing}
            onPress={() => setMenuOpen(true)}
          />
        )}
        {first && <Button {...first} disabled={nothing} />}
      </ButtonRow>
      <ActionSheet
        visible={menuOpen}
        title={t('tables.products', counted(ticked.length || (shown ?? 0)))}
        actions={others}
        onClose={() => setMenuOpen(false)}
      />
    </>
  );
}
