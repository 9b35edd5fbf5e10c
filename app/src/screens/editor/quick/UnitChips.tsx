import {unitsOf} from '@stockslip/core/records/packs';
import type {Product} from '@stockslip/core/records/schemas';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {Chip} from '../../../components/choices/Chip';
import {ChipRow} from '../../../components/choices/ChipRow';
import {useWide} from '../../../hooks/useLayout';
import {useStockText} from '../../../parts/stock/useStockText';
import {useSpareUnit} from './draftParts';
import type {QuickList} from './useQuickList';

interface Props {
  product: Product;
  unit: string;
  quickList: QuickList;
}

/** Changes the unit of the line that was last tapped, or adds a line in another. */
export function UnitChips({product, unit, quickList}: Props) {
  'use memo';
  const {t} = useTranslation();
  const {packLabel} = useStockText();
  const wide = useWide();
  const spare = useSpareUnit(product, unit);
  const units = unitsOf(product);
  const another = units.find(pack => pack.unit === spare);

  const chips = (
    <>
      {units.map(pack => (
        <Chip
          key={pack.unit}
          label={packLabel(pack)}
          selected={pack.unit === unit}
          onPress={() => quickList.chooseUnit(pack)}
        />
      ))}
      {another && (
        <Chip
          label={another.unit}
          accessibleName={t('quick.addUnit', {unit: another.unit})}
          icon="add"
          onPress={() => quickList.add([{product, pack: another, qty: '1'}])}
        />
      )}
    </>
  );
  return wide ? (
    <ChipRow label={t('editor.fields.unit')}>{chips}</ChipRow>
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mr-4 max-w-[68%] grow-0"
      contentContainerClassName="gap-1.5 pr-4"
    >
      {chips}
    </ScrollView>
  );
}
