import type {SlipPage} from '@stockslip/core/slips/paper';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Notice} from '../../../components/feedback/Notice';
import {useAppNavigation} from '../../../navigation/types';
import {PaperLine} from '../PaperLine';
import {usePaperSize} from '../usePaperSize';

/** One label as it will come out of the slip printer. */
export function RollPreview({page}: {page: SlipPage}) {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {strip, ...size} = usePaperSize(page.width);
  return (
    <>
      <View
        role="region"
        aria-label={t('labels.preview')}
        className="self-center rounded border border-muted/30 bg-paper py-3.5"
        style={strip}
      >
        {page.lines.map((line, index) => (
          <PaperLine
            key={index}
            line={line}
            qrLabel={t('products.barcode')}
            {...size}
          />
        ))}
      </View>
      {!page.whole && (
        <Notice
          tone="caution"
          message={t('print.missingCharacters')}
          action={{
            label: t('print.change'),
            onPress: () => navigate('PrinterSettings'),
          }}
        />
      )}
    </>
  );
}
