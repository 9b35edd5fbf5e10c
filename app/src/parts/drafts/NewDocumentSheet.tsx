import {EDITOR_TYPES} from '@stockslip/core/documents/types';
import {useTranslation} from 'react-i18next';
import {ActionSheet} from '../../components/overlays/ActionSheet';
import {useStartDocument} from '../../features/drafts/useStartDocument';
import {usePermissions} from '../../hooks/usePermissions';
import {documentLooks} from '../documents/documentLooks';
import {useStartOrder} from '../orders/useStartOrder';

interface Props {
  visible: boolean;
  onClose: () => void;
}

export function NewDocumentSheet(props: Props) {
  const {t} = useTranslation();
  const {canPost} = usePermissions();
  const {start} = useStartDocument();
  const {newOrders} = useStartOrder();
  return (
    <ActionSheet
      {...props}
      title={t('documents.create')}
      actions={[
        ...EDITOR_TYPES.filter(canPost).map(type => ({
          label: t(`common.documentTypes.${type}`),
          icon: documentLooks[type].icon,
          onPress: () => start({type}),
        })),
        ...newOrders(),
      ]}
    />
  );
}
