import type {ShownProduct} from '@stockslip/core/api/bulk';
import {marginAt} from '@stockslip/core/margins/squeeze';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ListRow} from '../../components/lists/ListRow';
import {useFormat} from '../../hooks/useFormat';
import {StepLine} from './StepLine';
import {useStepText} from './useStepText';

/** A product with all that a change does to it. */
export function StepsCard({
  product,
  badge,
}: {
  product: ShownProduct;
  badge?: ReactNode;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const text = useStepText();
  const {name, unit, cost, lines} = product;

  return (
    <ListRow
      title={name}
      subtitle={cost && t('bulk.cost', {cost: format.price(cost), unit})}
      badge={badge}
    >
      <View className="gap-2">
        {lines.map((line, index) => (
          <StepLine
            key={index}
            label={text.label(line, unit)}
            before={text.value(line.step, 'before')}
            after={text.value(line.step, 'after')}
            margins={
              cost
                ? [line.step.before, line.step.after].map(price =>
                    marginAt(line, String(price), cost),
                  )
                : []
            }
          />
        ))}
      </View>
    </ListRow>
  );
}
