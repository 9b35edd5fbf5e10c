import {documentTypes} from '@stockslip/core/documents/types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/basics/Icon';
import {Text} from '../../../components/basics/Text';
import {Tap} from '../../../components/buttons/Tap';
import {useFormat} from '../../../hooks/useFormat';
import {useTax} from '../../../hooks/useTax';
import {useEditor} from '../editorContext';
import {TaxSheet} from './TaxSheet';

/** What the draft comes to. Where there is tax it says how much, and a tap shows it by rate. */
export function Total() {
  'use memo';
  const {t} = useTranslation();
  const format = useFormat();
  const {on, name, labelOf} = useTax();
  const {draft, figures} = useEditor();
  const [open, setOpen] = useState(false);
  const count = figures.lines.length + draft.moneyLines.length;
  const {line} = documentTypes[draft.type];

  const taxNote =
    figures.taxes.length > 0
      ? t(draft.taxIncluded ? 'editor.tax.included' : 'editor.tax.added', {
          tax: name,
          net: format.amount(figures.net),
          amount: format.amount(figures.tax),
        })
      : on &&
        (line === 'priced' || line === 'spent') &&
        (count > 0
          ? labelOf(null)
          : t(
              draft.taxIncluded
                ? 'editor.tax.pricesInclude'
                : 'editor.tax.pricesExclude',
              {tax: name},
            ));

  return (
    <View className="shrink">
      <View role="status" aria-label={t('common.total')}>
        <Text variant="label">
          {t('common.total')} · {t('editor.lines', {count})}
        </Text>
        <Text variant="figure">{format.money(figures.total)}</Text>
      </View>
      {taxNote && (
        <>
          <View aria-hidden className="flex-row items-center gap-0.5">
            <Text variant="caption" tone="accent" className="shrink">
              {taxNote}
            </Text>
            <Icon name="chevron-forward" size={14} tone="accent" />
          </View>
          <Tap
            aria-label={taxNote}
            onPress={() => setOpen(true)}
            className="absolute inset-0 rounded-control active:bg-raised/50"
          />
        </>
      )}
      {open && <TaxSheet onClose={() => setOpen(false)} />}
    </View>
  );
}
