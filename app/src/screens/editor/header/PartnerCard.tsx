import {documentTypes, partnerKindOf} from '@stockslip/core/documents/types';
import {hasFixedPartner, type Named} from '@stockslip/core/drafts/draft';
import {creditLeft} from '@stockslip/core/drafts/figures';
import {setPartner} from '@stockslip/core/drafts/header';
import {ZERO} from '@stockslip/core/numbers/decimal';
import type {Partner} from '@stockslip/core/records/schemas';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/basics/Icon';
import {IconTile} from '../../../components/basics/IconTile';
import {Text} from '../../../components/basics/Text';
import {Card} from '../../../components/cards/Card';
import {useFormat} from '../../../hooks/useFormat';
import {useWide} from '../../../hooks/useLayout';
import {PartnerPicker} from '../../../parts/partners/PartnerPicker';
import {usePartnerText} from '../../../parts/partners/usePartnerText';
import {useOverdue} from '../../../services/warningsApi';
import {usePartner} from '../../../sync/useRecords';
import {useEditor} from '../editorContext';
import {Problem} from '../Problem';
import {useFieldError} from '../useInlineErrorText';
import {partnersOffered} from './partnersOffered';

function Overdue({partner}: {partner: Partner}) {
  const {t} = useTranslation();
  const format = useFormat();
  const overdue = useOverdue(partner);
  return overdue ? (
    <Text variant="caption" tone="bad">
      {t('partners.overdue', {amount: format.money(overdue)})}
    </Text>
  ) : null;
}

export function PartnerCard() {
  'use memo';
  const {t} = useTranslation();
  const format = useFormat();
  const {debtsAndTerms} = usePartnerText();
  const {draft, figures, config, edit} = useEditor();
  const problem = useFieldError()('partnerId');
  const {data: partner} = usePartner(draft.partner?.id);
  const wide = useWide();
  const [picking, setPicking] = useState(false);

  const kind = partnerKindOf(draft);
  const words = `editor.partner.${kind ?? 'payee'}` as const;
  const required =
    Boolean(draft.ordering) || config.requiredFields.includes('partnerId');
  const forCard =
    draft.moneyLines.length > 0 && draft.moneyLines.every(line => line.card);
  const expected =
    required || (documentTypes[draft.type].line === 'settled' && !forCard);
  const title =
    draft.partner?.name ?? t(expected ? `${words}.choose` : `${words}.none`);
  const open = !hasFixedPartner(draft);
  const hint = open && !draft.partner && !expected && t(`${words}.choose`);
  const subtitle = partner ? debtsAndTerms(partner, kind) : hint;
  const credit = partner && creditLeft(draft, figures, partner);

  const pick = (picked: Named | null) =>
    edit(current => setPartner(current, picked));

  return (
    <View className="gap-1.5">
      <Card
        label={t('editor.labelled', {
          label: t(`${words}.label`),
          value: partner && subtitle ? `${title}, ${subtitle}` : title,
        })}
        invalid={Boolean(problem)}
        onPress={open ? () => setPicking(true) : undefined}
        className="flex-row items-center gap-2.5"
      >
        <IconTile
          icon={kind === 'customer' ? 'person-outline' : 'storefront-outline'}
        />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
          {wide && partner && kind === 'customer' && (
            <Overdue partner={partner} />
          )}
          {credit && (
            <Text
              variant="caption"
              tone={credit.lt(ZERO) ? 'caution' : 'muted'}
            >
              {t(credit.lt(ZERO) ? 'editor.creditOver' : 'editor.creditLeft', {
                amount: format.money(credit.abs()),
              })}
            </Text>
          )}
        </View>
        {open && <Icon name="chevron-forward" size={18} tone="muted" />}
      </Card>
      <Problem message={problem} />
      {picking && (
        <PartnerPicker
          visible
          {...partnersOffered(draft)}
          title={t(`${words}.choose`)}
          none={
            required
              ? undefined
              : {
                  label: t(expected ? 'common.none' : `${words}.none`),
                  onPick: () => pick(null),
                }
          }
          onPick={pick}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}
