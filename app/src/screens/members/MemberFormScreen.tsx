import {skipToken} from '@reduxjs/toolkit/query';
import {newMemberCard, type MemberCard} from '@stockslip/core/records/schemas';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FormDecimalField, FormTextField} from '../../components/form/fields';
import {Screen} from '../../components/screen/Screen';
import type {ScreenProps} from '../../navigation/types';
import {percentAsTyped, typedDiscount} from '../../parts/records/figures';
import {RecordScreen} from '../../parts/records/RecordScreen';
import {SaveButton} from '../../parts/records/SaveButton';
import {ScannedField} from '../../parts/records/ScannedField';
import {useLeaveSaved} from '../../parts/records/useLeaveSaved';
import {useRecordForm} from '../../parts/records/useRecordForm';
import {useGetMemberCardQuery} from '../../services/membersApi';
import {useMemberSaver} from './useMemberSaver';

const schema = newMemberCard.extend({discount: typedDiscount});

function MemberEditor({title, card}: {title: string; card?: MemberCard}) {
  const {t} = useTranslation();
  const form = useRecordForm({
    id: card?.id,
    schema,
    defaultValues: {
      holder: card?.holder ?? '',
      cardNo: card?.cardNo ?? '',
      phone: card?.phone ?? null,
      level: card?.level ?? null,
      discount: percentAsTyped(card?.discount),
    },
    saver: useMemberSaver(),
    onSaved: useLeaveSaved(),
  });
  const {control} = form;

  return (
    <Screen
      title={title}
      unsaved={form.unsaved}
      footer={<SaveButton form={form} />}
    >
      <FormTextField
        control={control}
        name="holder"
        label={t('members.holder')}
        autoCapitalize="words"
      />
      <ScannedField
        control={control}
        name="cardNo"
        label={t('members.cardNo')}
      />
      <FormTextField
        control={control}
        name="phone"
        optional
        label={t('members.phone')}
        inputMode="tel"
      />
      <View className="flex-row gap-3">
        <FormTextField
          control={control}
          name="level"
          optional
          label={t('members.level')}
          placeholder={t('members.levelExample')}
          className="flex-1"
        />
        <FormDecimalField
          control={control}
          name="discount"
          label={t('members.discount')}
          placeholder="0"
          suffix="%"
          className="flex-1"
        />
      </View>
    </Screen>
  );
}

export function MemberFormScreen({route}: ScreenProps<'MemberForm'>) {
  const {t} = useTranslation();
  const id = route.params?.id;
  const query = useGetMemberCardQuery(id ? {params: {id}} : skipToken);
  const title = t(id ? 'members.edit' : 'members.new');

  return id ? (
    <RecordScreen title={title} query={query}>
      {card => <MemberEditor title={title} card={card} />}
    </RecordScreen>
  ) : (
    <MemberEditor title={title} />
  );
}
