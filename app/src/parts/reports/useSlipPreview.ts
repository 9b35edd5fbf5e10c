import {useNavigation} from '@react-navigation/native';
import type {Slip} from '@stockslip/core/slips/blocks';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAttempt} from '../../hooks/useAttempt';
import {usePageSetup} from '../../printing/usePageSetup';
import {useWording} from '../../printing/useWording';
import type {Voice} from './reportSlips';

/** Opens the print preview on a slip whose figures must first be fetched. */
export function useSlipPreview() {
  const {i18n} = useTranslation();
  const wording = useWording(usePageSetup().language);
  const attempt = useAttempt();
  const navigation = useNavigation();
  const [busy, setBusy] = useState(false);

  async function preview(compose: (voice: Voice) => Promise<Slip | undefined>) {
    setBusy(true);
    await attempt(async () => {
      const slip = await compose({
        ...wording,
        t: i18n.getFixedT(wording.language),
      });
      if (slip && navigation.isFocused())
        navigation.navigate('PrintPreview', {slip});
    });
    setBusy(false);
  }

  return {busy, preview};
}
