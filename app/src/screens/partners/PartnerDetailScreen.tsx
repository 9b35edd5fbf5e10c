import {partnerKindOf} from '@stockslip/core/documents/types';
import {ZERO} from '@stockslip/core/numbers/decimal';
import {takesInactive} from '@stockslip/core/records/inactive';
import {SIDE_OF, tradesAs} from '@stockslip/core/records/partners';
import type {Partner} from '@stockslip/core/records/schemas';
import {canReadReport} from '@stockslip/core/reports/definitions';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../components/basics/Text';
import {Button} from '../../components/buttons/Button';
import {Section} from '../../components/cards/Section';
import {PagedList} from '../../components/lists/PagedList';
import {Screen} from '../../components/screen/Screen';
import {useStartDocument} from '../../features/drafts/useStartDocument';
import {usePages} from '../../hooks/usePages';
import {usePermissions} from '../../hooks/usePermissions';
import type {ScreenProps} from '../../navigation/types';
import {documentLooks} from '../../parts/documents/documentLooks';
import {DocumentRow} from '../../parts/documents/DocumentRow';
import {CopyAge} from '../../parts/records/CopyAge';
import {RecordScreen} from '../../parts/records/RecordScreen';
import {useListDocumentsInfiniteQuery} from '../../services/documentsApi';
import {usePartner} from '../../sync/useRecords';
import {usePull} from '../../sync/useSync';
import {PartnerExpenses} from './PartnerExpenses';
import {PartnerOrders} from './PartnerOrders';
import {PartnerPrices} from './PartnerPrices';
import {PartnerSummary} from './PartnerSummary';
import {usePartnerActions} from './usePartnerActions';

const STARTED_HERE = ['sale', 'receipt', 'purchase', 'payment'] as const;

function PartnerDetail({partner}: {partner: Partner}) {
  const {t} = useTranslation();
  const {roles, canPost} = usePermissions();
  const {start} = useStartDocument();
  const pull = usePull();
  const actionsFor = usePartnerActions();
  const history = usePages(
    useListDocumentsInfiniteQuery({query: {partnerId: partner.id}}),
  );

  const types = STARTED_HERE.filter(type => {
    const kind = partnerKindOf({type});
    if (!kind || !canPost(type)) return false;
    const settles =
      takesInactive(type) && ZERO.lt(partner[SIDE_OF[kind]] ?? ZERO);
    return settles || (partner.active && tradesAs(partner, kind));
  });

  return (
    <Screen
      title={t('partners.one')}
      menu={actionsFor(partner)}
      scroll={false}
      footer={
        types.length > 0 && (
          <View className="flex-row flex-wrap gap-2.5">
            {types.map((type, index) => (
              <Button
                key={type}
                label={t(`common.documentTiles.${type}`)}
                icon={documentLooks[type].icon}
                variant={index === 0 ? 'primary' : 'secondary'}
                className="grow basis-2/5"
                onPress={() => start({type, partner})}
              />
            ))}
          </View>
        )
      }
    >
      <PagedList
        {...history}
        onRefresh={() => Promise.all([pull(), history.onRefresh()])}
        header={
          <>
            <CopyAge />
            <PartnerSummary partner={partner} />
            <PartnerOrders partner={partner} />
            <PartnerPrices partner={partner} />
            {canReadReport(roles, 'partner-expenses') && (
              <PartnerExpenses partner={partner} />
            )}
            <Section title={t('partners.history')} />
          </>
        }
        keyOf={document => document.id}
        renderItem={document => (
          <DocumentRow document={{...document, partnerName: null}} />
        )}
        empty={<Text tone="muted">{t('partners.noHistory')}</Text>}
      />
    </Screen>
  );
}

export function PartnerDetailScreen({route}: ScreenProps<'PartnerDetail'>) {
  const {t} = useTranslation();
  const query = usePartner(route.params.id);
  return (
    <RecordScreen title={t('partners.one')} query={query}>
      {partner => <PartnerDetail partner={partner} />}
    </RecordScreen>
  );
}
