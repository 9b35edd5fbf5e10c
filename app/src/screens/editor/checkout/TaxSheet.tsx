import {hasField} from '@stockslip/core/documents/types';
import {setStatedTaxes} from '@stockslip/core/drafts/figures';
import {setTaxIncluded} from '@stockslip/core/drafts/priceKinds';
import {correctable} from '@stockslip/core/drafts/statedTaxes';
import {taxRowsOf} from '@stockslip/core/slips/taxRows';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/buttons/Button';
import {DetailRow} from '../../../components/cards/DetailRow';
import {Switch} from '../../../components/choices/Switch';
import {Notice} from '../../../components/feedback/Notice';
import {Sheet} from '../../../components/overlays/Sheet';
import {useFormat} from '../../../hooks/useFormat';
import {useLanguage} from '../../../hooks/useLanguage';
import {useWording} from '../../../printing/useWording';
import {useEditor} from '../editorContext';
import {InvoiceTaxSheet} from './InvoiceTaxSheet';

/** How the total is made up, and whether the prices include tax. */
export function TaxSheet({onClose}: {onClose: () => void}) {
  const {t} = useTranslation();
  const format = useFormat();
  const wording = useWording(useLanguage());
  const {draft, figures, edit} = useEditor();
  const [correcting, setCorrecting] = useState(false);
  const tax = wording.taxName;

  return (
    <Sheet
      visible
      title={tax}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Switch
        label={t('editor.tax.pricesInclude', {tax})}
        note={t(draft.source ? 'editor.tax.asSource' : 'editor.tax.switching')}
        value={draft.taxIncluded}
        disabled={Boolean(draft.source)}
        onChange={included => edit(now => setTaxIncluded(now, included))}
      />
      <View>
        {taxRowsOf(figures, wording).map(({label, amount}, at) => (
          <DetailRow key={at} label={label} value={format.money(amount)} />
        ))}
        <DetailRow
          strong
          label={t('common.total')}
          value={format.money(figures.total)}
        />
      </View>
      {draft.statedTaxes.length > 0 && (
        <Notice
          tone={figures.statedLapsed ? 'caution' : 'accent'}
          message={t(
            `editor.tax.${figures.statedLapsed ? 'lapsed' : 'corrected'}`,
            {tax},
          )}
          action={{
            label: t('editor.tax.dropCorrection'),
            onPress: () => edit(now => setStatedTaxes(now, {})),
          }}
        />
      )}
      {hasField(draft.type, 'taxes') &&
        !draft.ordering &&
        correctable(figures.taxes).length > 0 && (
          <Button
            label={t('editor.tax.correct')}
            icon="create-outline"
            variant="secondary"
            onPress={() => setCorrecting(true)}
          />
        )}
      {correcting && <InvoiceTaxSheet onClose={() => setCorrecting(false)} />}
    </Sheet>
  );
}
