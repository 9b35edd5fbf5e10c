import type {ListCustomers} from '@stockslip/core/api/margins';
import {isSpecial} from '@stockslip/core/bulk/steps';
import {
  marginAt,
  type Squeeze,
  type SqueezedPrice,
} from '@stockslip/core/margins/squeeze';
import {dec} from '@stockslip/core/numbers/decimal';
import {BASE_LIST_IDS} from '@stockslip/core/prices/priceLists';
import {nameWithSpec} from '@stockslip/core/slips/lineBlocks';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../components/basics/Badge';
import {Icon} from '../../components/basics/Icon';
import {Text} from '../../components/basics/Text';
import {Tap} from '../../components/buttons/Tap';
import {TickMark} from '../../components/choices/CheckRow';
import {ListRow} from '../../components/lists/ListRow';
import {someNames} from '../../hooks/someNames';
import {useCount} from '../../hooks/useCount';
import {useFormat} from '../../hooks/useFormat';
import {joinNotes} from '../../parts/records/joinNotes';
import {useProduct} from '../../sync/useRecords';
import {StepLine} from './StepLine';
import type {NewPrices} from './useNewPrices';
import {useStepText} from './useStepText';

interface Props {
  squeeze: Squeeze;
  customers: ListCustomers[];
  newPrices: NewPrices;
  onType: (line: SqueezedPrice) => void;
  onKeep?: () => void;
}

/** The list whose customers pay that price. */
function listIdOf({step}: SqueezedPrice) {
  if (isSpecial(step)) return step.priceListId;
  return step.unit
    ? null
    : BASE_LIST_IDS[step.field === 'retailPrice' ? 'retail' : 'wholesale'];
}

/** A product whose cost has risen: each price with its margin before and now, and what it could become. */
export function SqueezeCard({
  squeeze,
  customers,
  newPrices,
  onType,
  onKeep,
}: Props) {
  const {t} = useTranslation();
  const counted = useCount();
  const format = useFormat();
  const text = useStepText();
  const {unit, cost, costBefore, purchase, lines, following} = squeeze;
  const spec = useProduct(squeeze.productId).data?.spec;
  const name = nameWithSpec({name: squeeze.name, spec});

  function whoPays(listId: string | null) {
    const on = customers.find(({priceListId}) => priceListId === listId);
    return (
      on && (
        <Text variant="caption" numberOfLines={2}>
          {t('margins.customers', {
            ...counted(on.count),
            names: someNames(on.names),
          })}
        </Text>
      )
    );
  }

  function priceLine(line: SqueezedPrice, index: number) {
    const {allowed, ticked, price, choose} = newPrices.newPriceOf(
      squeeze,
      line,
    );
    const label = text.label(line, unit);
    const listId = listIdOf(line);
    const margin = marginAt(line, price, cost);
    return (
      <View key={index}>
        <StepLine
          label={label}
          after={format.price(line.step.before)}
          margins={[line.marginBefore, line.marginNow]}
        >
          {lines.findIndex(other => listIdOf(other) === listId) === index &&
            whoPays(listId)}
        </StepLine>
        {allowed && (
          <View className="-mb-1.5 flex-row flex-wrap items-center justify-between gap-x-3">
            <Tap
              role="checkbox"
              aria-label={t('margins.raiseNamed', {
                name: joinNotes(name, label),
              })}
              aria-checked={ticked}
              onPress={() => choose({ticked: !ticked})}
              className="min-w-[45%] flex-1 flex-row items-center gap-2"
            >
              <TickMark role="checkbox" checked={ticked} />
              <Text
                variant="caption"
                tone={ticked ? 'ink' : undefined}
                className="shrink"
              >
                {t('margins.raiseFor', {
                  margin: margin ? format.percent(margin) : '–',
                })}
              </Text>
            </Tap>
            <Tap
              aria-label={t('margins.newPrice', {
                name: joinNotes(name, label),
                price: format.price(price),
              })}
              onPress={() => onType(line)}
              className="ml-auto flex-row items-center justify-end gap-1.5"
            >
              <Icon
                name="pencil-outline"
                size={15}
                tone={ticked ? 'accent' : 'muted'}
              />
              <Text
                variant="heading"
                weight="bold"
                tone={ticked ? 'accent' : 'muted'}
              >
                {format.price(price)}
              </Text>
            </Tap>
          </View>
        )}
      </View>
    );
  }

  return (
    <ListRow
      title={name}
      subtitle={t('bulk.cost', {
        cost: `${format.price(costBefore)} → ${format.price(cost)}`,
        unit,
      })}
      badge={
        <>
          <Badge
            tone="caution"
            label={`+${format.percent(dec(cost).div(costBefore).minus('1'))}`}
          />
          <Text variant="caption" className="w-full">
            {joinNotes(purchase.number, format.monthDay(purchase.date))}
          </Text>
        </>
      }
    >
      <View className="gap-3">
        {lines.map(priceLine)}
        {following.length > 0 && (
          <Text variant="label">{t('margins.following')}</Text>
        )}
        {following.map(({priceListId, price, marginBefore, marginNow}) => (
          <StepLine
            key={priceListId}
            label={text.listName(priceListId) ?? ''}
            after={format.price(price)}
            margins={[marginBefore, marginNow]}
          >
            {whoPays(priceListId)}
          </StepLine>
        ))}
        {onKeep && (
          <Tap
            aria-label={t('margins.keepNamed', {name})}
            onPress={onKeep}
            className="-my-2 justify-center self-start"
          >
            <Text variant="caption" weight="semibold" tone="accent">
              {t('margins.keep')}
            </Text>
          </Tap>
        )}
      </View>
    </ListRow>
  );
}
