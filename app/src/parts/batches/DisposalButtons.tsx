import type {HeldBatch} from '@stockslip/core/batches/batch';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../components/choices/Chip';
import {usePermissions} from '../../hooks/usePermissions';
import {documentLooks} from '../documents/documentLooks';
import {useBatchDisposal} from './useBatchDisposal';

interface Props {
  batch: HeldBatch;
  /** It is being recalled, and may be far from its date. */
  recalled?: boolean;
  /** It is known that no purchase brought it. */
  neverBought?: boolean;
}

/** The two ways to be rid of a batch, for whoever may post them. */
export function DisposalButtons({batch, recalled, neverBought}: Props) {
  const {t} = useTranslation();
  const {canPost} = usePermissions();
  const {writeOff, sendBack} = useBatchDisposal();
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {canPost('write_off') && (
        <Chip
          label={t('losses.writeOff')}
          icon={documentLooks.write_off.icon}
          onPress={() => writeOff([batch], !recalled)}
        />
      )}
      {canPost('purchase_return') && !neverBought && (
        <Chip
          label={t('batches.risk.returnTo')}
          icon={documentLooks.purchase_return.icon}
          onPress={() => sendBack(batch)}
        />
      )}
    </View>
  );
}
