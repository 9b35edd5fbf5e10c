import {WRITE_OFF_REASONS} from '@stockslip/core/losses/reasons';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/basics/Text';
import {Chip} from '../../../components/choices/Chip';
import {useEditor} from '../editorContext';
import {Problem} from '../Problem';

/** Why a write-off's goods leave. None is chosen for the user, and all four stay in view. */
export function ReasonChips() {
  'use memo';
  const {t} = useTranslation();
  const {draft, edit, inlineErrors} = useEditor();
  return (
    <View role="group" aria-label={t('losses.reason')} className="pt-2">
      <Text variant="label">{t('losses.reason')}</Text>
      <View className="-mb-[5px] flex-row flex-wrap gap-x-2">
        {WRITE_OFF_REASONS.map(reason => (
          <Chip
            key={reason}
            label={t(`losses.reasons.${reason}`)}
            selected={reason === draft.reason}
            onPress={() => edit(current => ({...current, reason}))}
          />
        ))}
      </View>
      {inlineErrors.fields.reason && (
        <View className="pt-1.5">
          <Problem message={t('losses.chooseReason')} />
        </View>
      )}
    </View>
  );
}
