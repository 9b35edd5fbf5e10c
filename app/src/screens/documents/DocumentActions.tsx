import type {PostedDocument} from '@stockslip/core/documents/document';
import {settlingTypeOf} from '@stockslip/core/drafts/bills';
import {returnTypeOf} from '@stockslip/core/drafts/derived';
import {mayPost} from '@stockslip/core/roles/ownPlaces';
import {isZero} from '@stockslip/core/numbers/decimal';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActionTile} from '../../components/buttons/ActionTile';
import {useStartDocument} from '../../features/drafts/useStartDocument';
import {usePermissions} from '../../hooks/usePermissions';
import {useSession} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/types';
import {VoidSheet} from '../../parts/documents/VoidSheet';

export function DocumentActions({document}: {document: PostedDocument}) {
  const {t} = useTranslation();
  const {can, canPost} = usePermissions();
  const {staff} = useSession();
  const navigation = useAppNavigation();
  const {start} = useStartDocument();
  const [voiding, setVoiding] = useState(false);
  const stands = document.status === 'posted';

  const {id, accountId, cashCount} = document;

  const settling = settlingTypeOf(document.type);
  const settle = !isZero(document.open ?? '0') && canPost(settling) && (
    <ActionTile
      label={t(settling === 'receipt' ? 'bills.collect' : 'bills.pay')}
      icon="cash-outline"
      onPress={() => start({settle: document})}
    />
  );

  // A keeper may correct a voided delivery, but a copy of one that stands would be a plain sale.
  if (!mayPost(staff, stands ? {...document, orderId: null} : document))
    return settle && <View className="flex-row">{settle}</View>;
  return (
    <View className="flex-row gap-2">
      {settle}
      {!cashCount && (
        <ActionTile
          label={t('documents.copy')}
          icon="copy-outline"
          onPress={() => start({copyOf: document})}
        />
      )}
      {cashCount && !stands && (
        <ActionTile
          label={t('cash.correct')}
          icon="create-outline"
          onPress={() =>
            navigation.push('CloseDay', {accountId: accountId!, replacesId: id})
          }
        />
      )}
      {stands && returnTypeOf(document.type) && (
        <ActionTile
          label={t('documents.startReturn')}
          icon="arrow-undo-outline"
          onPress={() => start({returnOf: document})}
        />
      )}
      {stands && can('voidDocuments') && (
        <ActionTile
          destructive
          label={t('documents.void.action')}
          icon="ban-outline"
          onPress={() => setVoiding(true)}
        />
      )}
      {voiding && (
        <VoidSheet document={document} onClose={() => setVoiding(false)} />
      )}
    </View>
  );
}
