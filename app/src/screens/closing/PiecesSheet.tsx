import type {Pieces} from '@stockslip/core/cash/cashCount';
import {MOST_PIECES, worthOf} from '@stockslip/core/cash/closing';
import {piecesOf} from '@stockslip/core/cash/pieces';
import * as field from '@stockslip/core/checks/fields';
import {dec, isZero} from '@stockslip/core/numbers/decimal';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {z} from 'zod';
import {Button} from '../../components/buttons/Button';
import {DetailRow} from '../../components/cards/DetailRow';
import {FormDecimalField} from '../../components/form/fields';
import {useAppForm} from '../../components/form/useAppForm';
import {Sheet} from '../../components/overlays/Sheet';
import {useFormat} from '../../hooks/useFormat';
import {useSession} from '../../hooks/useSession';

const schema = z.object({
  counts: z.array(z.int().min(0).max(MOST_PIECES).nullable()),
  /** Whatever is not listed, such as cheques or bags of coins. */
  other: field.amount.nullable(),
});

/** Those of the figures that can be read so far. */
function piecesIn(values: string[], {counts, other}: z.input<typeof schema>) {
  const rest = field.amount.safeParse(other).data;
  return [
    ...values.flatMap((value, at) => {
      const count = counts[at];
      return count && Number.isInteger(count) ? {value, count} : [];
    }),
    ...(rest && !isZero(rest) ? [{value: rest, count: 1}] : []),
  ];
}

interface Props {
  pieces: Pieces[];
  onDone: (pieces: Pieces[]) => void;
  onClose: () => void;
}

/** Counts a till note by note and coin by coin. */
export function PiecesSheet({pieces, onDone, onClose}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const values = piecesOf(useSession().company.currency);
  const listed = values.map(value =>
    pieces.find(kind => dec(kind.value).eq(value)),
  );
  const {control, watch, submit, unsaved} = useAppForm({
    schema,
    defaultValues: {
      counts: listed.map(kind => kind?.count ?? null),
      other: pieces.find(kind => !listed.includes(kind))?.value ?? null,
    },
    onSubmit(entered) {
      onDone(piecesIn(values, entered));
      onClose();
    },
  });

  return (
    <Sheet
      visible
      title={t('cash.byPieces')}
      unsaved={unsaved}
      onClose={onClose}
      footer={
        <>
          <DetailRow
            strong
            label={t('common.total')}
            value={format.money(worthOf(piecesIn(values, watch())))}
          />
          <Button label={t('common.done')} submits onPress={submit} />
        </>
      }
    >
      <View className="-m-1.5 flex-row flex-wrap">
        {values.map((value, at) => (
          <View key={value} className="w-1/3 p-1.5">
            <FormDecimalField
              control={control}
              name={`counts.${at}`}
              whole
              numeric
              optional
              placeholder="0"
              label={format.money(value)}
            />
          </View>
        ))}
      </View>
      <FormDecimalField
        control={control}
        name="other"
        money
        optional
        label={t('cash.other')}
        hint={t('cash.otherHint')}
      />
    </Sheet>
  );
}
