import type {Draft} from '@stockslip/core/drafts/draft';
import {draftCodes} from '@stockslip/core/handover/codes';
import {MOST_LINES_HANDED_OVER} from '@stockslip/core/handover/payload';
import {problemIn} from '@stockslip/core/handover/refusal';
import {useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../components/basics/Text';
import {Button} from '../../components/buttons/Button';
import {ButtonRow} from '../../components/buttons/ButtonRow';
import {useConfirm} from '../../components/feedback/useConfirm';
import {Screen} from '../../components/screen/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {setHandedOver} from '../../features/drafts/draftActions';
import {useDraft} from '../../features/drafts/useDraft';
import type {ScreenProps} from '../../navigation/types';
import {GoneDraft} from '../../parts/drafts/GoneDraft';
import {useAppDispatch} from '../../store/hooks';
import {CodeCarousel} from './CodeCarousel';

function codesOrProblem(draft: Draft | undefined) {
  try {
    return {codes: draft && draftCodes(draft)};
  } catch (error) {
    return {problem: problemIn(error)};
  }
}

export function HandOverScreen({route, navigation}: ScreenProps<'HandOver'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const {draftId} = route.params;
  const draft = useDraft(draftId);
  const {codes, problem} = useMemo(() => codesOrProblem(draft), [draft]);

  // This phone cannot tell when a code has been read, so showing one locks the draft.
  const showing = codes !== undefined;
  useEffect(() => {
    if (showing) void dispatch(setHandedOver(draftId, true));
  }, [dispatch, draftId, showing]);

  async function takeBack() {
    const agreed = await confirm({
      title: t('handover.takeBackTitle'),
      message: t('handover.takeBackMessage'),
      confirmLabel: t('handover.takeBack'),
    });
    if (!agreed) return;
    void dispatch(setHandedOver(draftId, false));
    navigation.goBack();
  }

  if (!draft)
    return <GoneDraft title={t('handover.title')} draftId={draftId} />;
  if (!codes) {
    return (
      <Screen title={t('handover.title')}>
        <EmptyState
          icon="qr-code-outline"
          title={t('handover.cannot')}
          message={
            problem &&
            t(`handover.problems.${problem}`, {most: MOST_LINES_HANDED_OVER})
          }
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('handover.title')}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('common.print')}
            icon="print-outline"
            onPress={() => navigation.navigate('PrintPreview', {draftId})}
          />
          <Button
            label={t('common.done')}
            onPress={() => navigation.popToTop()}
          />
        </ButtonRow>
      }
    >
      <CodeCarousel codes={codes} />
      <Text variant="caption" className="text-center">
        {t('handover.how', {count: codes.length})} {t('handover.locked')}
      </Text>
      <View className="w-full max-w-[400px] self-center">
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('handover.scanBack')}
            onPress={() => navigation.replace('ReceiveDraft')}
          />
          <Button
            variant="secondary"
            label={t('handover.takeBack')}
            onPress={takeBack}
          />
        </ButtonRow>
      </View>
    </Screen>
  );
}
