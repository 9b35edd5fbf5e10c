import type {Slip} from '@stockslip/core/slips/blocks';
import {copiesOf, layOut} from '@stockslip/core/slips/layout';
import {pageText} from '@stockslip/core/slips/paper';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/buttons/Button';
import {ButtonRow} from '../../components/buttons/ButtonRow';
import {Notice} from '../../components/feedback/Notice';
import {Screen} from '../../components/screen/Screen';
import {usePrintSettings} from '../../features/printSettings/usePrintSettings';
import {useAttempt} from '../../hooks/useAttempt';
import {useWide} from '../../hooks/useLayout';
import {useShareText} from '../../hooks/useShareText';
import {useAppNavigation} from '../../navigation/types';
import {usePageSetup} from '../../printing/usePageSetup';
import {usePrint} from '../../printing/usePrint';
import {CopiesRow} from './CopiesRow';
import {PaperView} from './PaperView';
import {PrinterRow} from './PrinterRow';

interface Props {
  slip: Slip;
  /** What Share sends, if not the same. */
  toShare?: () => Slip;
  /** Shown above the paper. */
  notice?: ReactNode;
  /** Further buttons: above the paper on a phone, and under Print in a wide window. */
  buttons?: ReactNode;
  onPrinted?: () => void;
}

export function SlipPreview({
  slip,
  toShare = () => slip,
  notice,
  buttons,
  onPrinted,
}: Props) {
  const {t} = useTranslation();
  const shareText = useShareText();
  const navigation = useAppNavigation();
  const attempt = useAttempt();
  const wide = useWide();
  const pageSetup = usePageSetup();
  const [settings] = usePrintSettings();
  const {print, busy} = usePrint();
  const [copies = settings.copies, setCopies] = useState<number>();

  const page = useMemo(() => layOut(slip, pageSetup), [slip, pageSetup]);
  const [firstCopy = page] = useMemo(
    () => copiesOf(page, copies, pageSetup),
    [page, copies, pageSetup],
  );

  const openSettings = () => navigation.navigate('PrinterSettings');
  // A message can hold the characters that the printer lacks.
  const share = () =>
    attempt(() =>
      shareText(
        pageText(layOut(toShare(), {...pageSetup, charset: 'utf8'})),
        slip.title,
      ),
    );
  const printCopies = async () => {
    if ((await print(slip, copies)) > 0) onPrinted?.();
  };

  return (
    <Screen
      title={t('common.print')}
      scroll={false}
      span="split"
      menu={[
        {
          label: t('print.settings'),
          icon: 'settings-outline',
          onPress: openSettings,
        },
      ]}
      footer={
        <>
          <View className="gap-1.5">
            <PrinterRow />
            <CopiesRow value={copies} onChange={setCopies} />
          </View>
          <ButtonRow>
            <Button
              label={t('common.share')}
              icon="share-social-outline"
              variant="secondary"
              onPress={share}
            />
            <Button
              label={
                copies > 1
                  ? t('print.printCopies', {copies})
                  : t('common.print')
              }
              icon="print-outline"
              busy={busy}
              chord="Ctrl+P"
              onPress={printCopies}
            />
          </ButtonRow>
          {wide && buttons}
        </>
      }
    >
      <PaperView page={firstCopy}>
        {notice}
        {!wide && buttons}
        {!page.whole && (
          <Notice
            tone="caution"
            message={t('print.missingCharacters')}
            action={{label: t('print.change'), onPress: openSettings}}
          />
        )}
      </PaperView>
    </Screen>
  );
}
