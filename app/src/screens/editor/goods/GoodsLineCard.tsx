import type {Named} from '@stockslip/core/drafts/draft';
import {canStepDown} from '@stockslip/core/drafts/lines';
import {isPriced} from '@stockslip/core/drafts/prices';
import {isZero} from '@stockslip/core/numbers/decimal';
import {createContext, memo, use} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/basics/Text';
import {Tap} from '../../../components/buttons/Tap';
import {Stepper} from '../../../components/inputs/Stepper';
import {useFormat} from '../../../hooks/useFormat';
import {joinNotes} from '../../../parts/records/joinNotes';
import {BatchNote} from '../batches/BatchNote';
import {ReceivedBatch} from '../batches/ReceivedBatch';
import {LineCard} from '../LineCard';
import {OrderNotes} from '../orders/OrderNotes';
import {InspectedNote} from './InspectedNote';
import type {LineFacts} from './lineFacts';
import {LineRefusal} from './LineRefusal';
import type {OpenLine} from './LineSheet';
import {StockNote} from './StockNote';
import {useLineTerms} from './useLineTerms';
import {usePriceOrigin} from './usePriceOrigin';

export interface LineActions {
  open(id: string, first: OpenLine['first']): void;
  step(id: string, step: 1 | -1): void;
  remove(line: Named): void;
}

interface Props extends LineFacts {
  /** Its tax rate in words, where there is tax. */
  rate?: string;
  actions: LineActions;
}

const Shown = createContext<Props | null>(null);
const face = <Face />;

/** The face is given its figures past the card, so that a new quantity does not set up the swipe again. */
export const GoodsLineCard = memo(function GoodsLineCard(props: Props) {
  'use memo';
  const {actions} = props;
  const invalid = Boolean(props.inlineError);
  const {id, name} = props.line;
  return (
    <Shown value={props}>
      <LineCard
        name={name}
        invalid={invalid}
        onRemove={() => actions.remove({id, name})}
      >
        {face}
      </LineCard>
    </Shown>
  );
});

function Face() {
  'use memo';
  const {
    type,
    line,
    amount,
    rate,
    warehouseId,
    units,
    cutTo,
    inlineError,
    actions,
  } = use(Shown)!;
  const {t} = useTranslation();
  const format = useFormat();
  const termsOf = useLineTerms(type);
  const {id, name} = line;
  const priced = isPriced(type);
  const {origin, special, lastPaid} = usePriceOrigin(line);
  const unpriced = priced && isZero(line.price);

  const terms = (
    <Text variant="caption" tone={unpriced ? 'caution' : 'muted'}>
      {joinNotes(line.shelf, line.spec, termsOf(line), priced && rate)}
    </Text>
  );
  const whose = origin && (
    <Text variant="caption" tone={special ? 'accent' : 'muted'}>
      {origin}
    </Text>
  );
  // A list's terms and a last price would make a tall, narrow column beside the stepper.
  const above = Boolean(lastPaid || (origin && line.listName));

  return (
    <View className="gap-1 p-3.5">
      <View className="flex-row flex-wrap justify-end gap-x-3">
        <Text
          variant="strong"
          numberOfLines={3}
          className="shrink grow basis-40"
        >
          {name}
        </Text>
        {priced && (
          <Text
            variant="strong"
            tone={cutTo ? 'muted' : 'ink'}
            className={cutTo ? 'line-through' : undefined}
          >
            {format.amount(amount)}
          </Text>
        )}
      </View>
      {above && (
        <View className="flex-row flex-wrap justify-between gap-x-3">
          {terms}
          {lastPaid && whose}
        </View>
      )}
      <Tap
        aria-label={t('editor.editLine', {name})}
        onPress={() => actions.open(id, unpriced ? 'price' : 'qty')}
        className="absolute inset-0 active:bg-raised/50"
      />
      <View pointerEvents="box-none" className="flex-row items-center gap-2">
        <View pointerEvents="none" className="flex-1">
          {!above && terms}
          {lastPaid ? <Text variant="caption">{lastPaid}</Text> : whose}
          <StockNote
            type={type}
            line={line}
            warehouseId={warehouseId}
            units={units}
          />
          {cutTo && <InspectedNote line={line} cutTo={cutTo} />}
        </View>
        <Stepper
          label={name}
          value={format.qty(line.qty)}
          canDecrease={canStepDown(type, line)}
          onDecrease={() => actions.step(id, -1)}
          onIncrease={() => actions.step(id, 1)}
          onPressValue={() => actions.open(id, 'qty')}
        />
      </View>
      {line.dated && (
        <>
          <View pointerEvents="none">
            <BatchNote line={line} />
          </View>
          <ReceivedBatch
            line={line}
            onPress={() => actions.open(id, 'batch')}
          />
        </>
      )}
      <OrderNotes line={line} warehouseId={warehouseId} units={units} />
      {inlineError && (
        <LineRefusal inlineError={inlineError} line={line} units={units} />
      )}
    </View>
  );
}
