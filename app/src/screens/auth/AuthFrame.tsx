import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BackHandler,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Text} from '../../components/basics/Text';
import {IconButton} from '../../components/buttons/IconButton';
import {ToastOutlet} from '../../components/feedback/ToastOutlet';
import {ActionBar} from '../../components/screen/ActionBar';
import {StatusBarGround} from '../../components/screen/StatusBarGround';
import {LanguageSheet} from '../../parts/settings/LanguageSheet';
import {classes} from '../../theme/classes';
import {Logo} from './Logo';

interface Props {
  title: string;
  message?: string;
  children: ReactNode;
  footer: ReactNode;
  onBack?: () => void;
}

/** What the screens before Home have in place of the header. */
export function AuthFrame({title, message, children, footer, onBack}: Props) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const [choosingLanguage, setChoosingLanguage] = useState(false);

  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => back.remove();
  }, [onBack]);

  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-canvas">
      <StatusBarGround />
      <View className="flex-1">
        <ScrollView
          keyboardShouldPersistTaps="handled"
          bounces={false}
          contentContainerClassName="grow"
        >
          <View
            className={classes(
              'grow justify-center bg-primary px-6 pb-14',
              onBack ? 'pt-12' : 'pt-6',
            )}
          >
            {onBack && (
              <View className="absolute left-1.5 top-1">
                <IconButton
                  label={t('common.back')}
                  icon="arrow-back"
                  tone="onPrimary"
                  size={24}
                  onPress={onBack}
                />
              </View>
            )}
            <View className="flex-row items-center gap-4">
              <Logo height={64} />
              <View className="flex-1">
                <Text variant="figure" tone="onPrimary">
                  Stockslip
                </Text>
                <Text tone="onPrimary">{t('auth.tagline')}</Text>
              </View>
            </View>
            <View className="absolute right-1.5 top-1">
              <IconButton
                label={t('settings.language')}
                icon="language-outline"
                tone="onPrimary"
                onPress={() => setChoosingLanguage(true)}
              />
            </View>
          </View>
          <View className="-mt-8 grow gap-4 rounded-t-sheet bg-canvas px-4 pb-4 pt-6">
            <View className="gap-1">
              <Text role="heading" variant="title">
                {title}
              </Text>
              {message ? <Text tone="muted">{message}</Text> : null}
            </View>
            {children}
          </View>
        </ScrollView>
        <ToastOutlet position={{bottom: 16}} />
      </View>
      <ActionBar inset={insets.bottom}>{footer}</ActionBar>
      <LanguageSheet
        visible={choosingLanguage}
        onClose={() => setChoosingLanguage(false)}
      />
    </KeyboardAvoidingView>
  );
}
