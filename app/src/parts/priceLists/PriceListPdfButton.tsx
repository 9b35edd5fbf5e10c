import {present} from '@stockslip/core/printouts/printout';
import {printoutWords} from '@stockslip/core/printouts/wording';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useLanguage} from '../../hooks/useLanguage';
import {request} from '../../services/api';
import {GroupFilter} from '../groups/GroupFilter';
import {PdfButton} from '../pdf/PdfButton';
import {usePdfActions} from '../pdf/usePdfActions';

interface Props {
  kind: 'list' | 'customer';
  id: string;
  name: string;
}

export function PriceListPdfButton({kind, id, name}: Props) {
  const {t} = useTranslation();
  const ofCustomer = kind === 'customer';
  const {share, mail} = usePdfActions(ofCustomer ? id : undefined);
  const [groupId, setGroupId] = useState<string>();
  const params = {id};
  const pdf = {title: printoutWords[useLanguage()].priceList, subtitle: name};

  return (
    <PdfButton
      label={ofCustomer ? t('invoices.pdfOf', pdf) : undefined}
      pdf={pdf}
      actions={present(
        share(pdf, options =>
          request(ofCustomer ? 'getCustomerPricesPdf' : 'getPriceListPdf', {
            params,
            query: {...options, groupId},
          }),
        ),
        mail(pdf, options =>
          request('mailCustomerPrices', {params, body: {...options, groupId}}),
        ),
      )}
    >
      <View className="flex-row">
        <GroupFilter value={groupId} onChange={setGroupId} />
      </View>
    </PdfButton>
  );
}
