import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconTile} from '../../../components/basics/IconTile';
import {Text} from '../../../components/basics/Text';
import {Button} from '../../../components/buttons/Button';
import {ButtonRow} from '../../../components/buttons/ButtonRow';
import {Card} from '../../../components/cards/Card';
import {useWide} from '../../../hooks/useLayout';
import {useStockText} from '../../../parts/stock/useStockText';
import {QuickEntryContext} from './quickContext';
import {useTakeUsual} from './useTakeUsual';

/** More than two lines of text could hold. */
const MOST_NAMED = 10;

/** Offers the partner's usual, whole or to pick from. */
export function UsualOffer() {
  'use memo';
  const {t} = useTranslation();
  const {withUnit} = useStockText();
  const wide = useWide();
  const take = useTakeUsual();
  const ways = useContext(QuickEntryContext);
  const usual = ways?.offered;
  if (!usual) return null;

  const title = t('quick.usual.title');
  return (
    <Card
      label={title}
      className={wide ? 'flex-row items-center gap-3' : 'gap-3'}
    >
      <View className="shrink grow flex-row items-center gap-2.5">
        <IconTile icon="repeat-outline" />
        <View className="flex-1">
          <Text variant="strong">
            {title} · {t('editor.lines', {count: usual.length})}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {usual
              .slice(0, MOST_NAMED)
              .map(
                ({product, pack, qty}) =>
                  `${product.name} (${withUnit(qty, pack.unit)})`,
              )
              .join(', ')}
          </Text>
        </View>
      </View>
      <ButtonRow>
        <Button
          label={t('quick.usual.pick')}
          variant="secondary"
          onPress={() => ways.open('usual')}
        />
        <Button
          label={t('quick.usual.addAll')}
          chord="F9"
          onPress={() => void take(usual)}
        />
      </ButtonRow>
    </Card>
  );
}
