import {LANGUAGES, type Language} from '@stockslip/core/text/languages';
import {useTranslation} from 'react-i18next';
import {ChoiceSheet} from '../../components/choices/ChoiceSheet';
import {languageChosen} from '../../features/preferences/preferencesSlice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';

/** Each language is named in itself, so that its speakers can find it whatever the app is set to. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  zh: '简体中文',
  es: 'Español',
};

export function LanguageSheet(sheet: {visible: boolean; onClose: () => void}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const chosen = useAppSelector(state => state.preferences.language);
  return (
    <ChoiceSheet
      {...sheet}
      title={t('settings.language')}
      value={chosen}
      options={[
        ...LANGUAGES.map(value => ({value, label: LANGUAGE_NAMES[value]})),
        {value: 'system' as const, label: t('settings.followPhone')},
      ]}
      onChange={language => dispatch(languageChosen(language))}
    />
  );
}
