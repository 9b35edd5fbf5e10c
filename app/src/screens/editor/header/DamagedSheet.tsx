import {positiveQty} from '@stockslip/core/checks/fields';
import {markDamaged} from '@stockslip/core/drafts/damaged';
import type {GoodsLine} from '@stockslip/core/drafts/draft';
import {dec, ONE} from '@stockslip/core/numbers/decimal';
import {nameWithSpec} from '@stockslip/core/slips/lineBlocks';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Divider} from '../../../components/basics/Divider';
import {Text} from '../../../components/basics/Text';
import {Button} from '../../../components/buttons/Button';
import {CheckRow} from '../../../components/choices/CheckRow';
import {DecimalField} from '../../../components/inputs/DecimalField';
import {Sheet} from '../../../components/overlays/Sheet';
import {useStockText} from '../../../parts/stock/useStockText';
import {useEditorTools} from '../editorContext';
import {asTyped} from '../keypad/keys';

const inFull = (lines: readonly GoodsLine[]) =>
  new Map(lines.map(({id, qty}) => [id, asTyped(qty)]));

const isPartOf = (line: GoodsLine, qty: string) =>
  positiveQty.safeParse(qty).success && dec(qty).lte(line.qty);

interface Props {
  goods: readonly GoodsLine[];
  onClose: () => void;
}

/** Which of a return's goods are damaged: all of them, some lines, or part of a line. */
export function DamagedSheet({goods, onClose}: Props) {
  const {t} = useTranslation();
  const {edit} = useEditorTools();
  const {withUnit} = useStockText();
  const [before] = useState(() => inFull(goods.filter(line => line.damaged)));
  const [damaged, setDamaged] = useState(before);
  const [tried, setTried] = useState(false);

  function set(id: string, qty: string | undefined) {
    const changed = new Map(damaged);
    if (qty === undefined) changed.delete(id);
    else changed.set(id, qty);
    setDamaged(changed);
  }

  const isWrong = (line: GoodsLine) =>
    !isPartOf(line, damaged.get(line.id) ?? line.qty);
  const all = goods.every(({id, qty}) => damaged.get(id) === asTyped(qty));

  function done() {
    if (goods.some(isWrong)) return setTried(true);
    edit(current => markDamaged(current, damaged));
    onClose();
  }

  return (
    <Sheet
      visible
      title={t('losses.damaged.title')}
      unsaved={damaged !== before}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={done} />}
    >
      <Text tone="muted">{t('losses.damaged.about')}</Text>
      <View>
        {goods.length > 1 && (
          <>
            <CheckRow
              role="checkbox"
              label={t('losses.damaged.all')}
              checked={all}
              onPress={() => setDamaged(inFull(all ? [] : goods))}
            />
            <Divider />
          </>
        )}
        {goods.map(line => {
          const qty = damaged.get(line.id);
          const returned = withUnit(line.qty, line.unit);
          return (
            <View key={line.id}>
              <CheckRow
                role="checkbox"
                label={nameWithSpec(line)}
                note={returned}
                checked={qty !== undefined}
                onPress={() =>
                  set(
                    line.id,
                    qty === undefined ? asTyped(line.qty) : undefined,
                  )
                }
              />
              {qty !== undefined && !ONE.eq(line.qty) && (
                <View className="pb-2">
                  <DecimalField
                    label={t('losses.damaged.howMany')}
                    suffix={line.unit}
                    value={qty}
                    error={
                      tried && isWrong(line)
                        ? t('losses.damaged.upTo', {qty: returned})
                        : undefined
                    }
                    onChange={typed => set(line.id, typed)}
                  />
                </View>
              )}
            </View>
          );
        })}
      </View>
    </Sheet>
  );
}
