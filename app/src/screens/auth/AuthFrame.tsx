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
import {FocusArea} from '../../components/keys/FocusArea';
import {useKeys} from '../../components/keys/useKeys';
import {ActionBar} from '../../components/screen/ActionBar';
import {StatusBarGround} from '../../components/screen/StatusBarGround';
import {useWide} from '../../hooks/useLayout';
import {usePageTitle} from '../../hooks/usePageTitle';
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
  const wide = useWide();
  const [choosingLanguage, setChoosingLanguage] = useState(false);
  usePageTitle(title);
  useKeys({Escape: onBack && (() => onBack())});

  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => back.remove();
  }, [onBack]);

  const brand = (
    <View
      className={classes(
        'grow justify-center bg-primary px-6',
        wide ? 'basis-0' : onBack ? 'pb-14 pt-12' : 'pb-14 pt-6',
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
      <View className={classes('items-center gap-4', !wide && 'flex-row')}>
        <Logo height={wide ? 120 : 64} />
        <View className={wide ? 'items-center' : 'flex-1'}>
          <Text variant="figure" tone="onPrimary">
            Stockslip
          </Text>
          <Text tone="onPrimary" className={wide ? 'text-center' : undefined}>
            {t('auth.tagline')}
          </Text>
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
  );

  const form = (
    <>
      <View className="gap-1">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {message ? <Text tone="muted">{message}</Text> : null}
      </View>
      {children}
    </>
  );

  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-canvas">
      <StatusBarGround />
      <View className="flex-1">
        <ScrollView
          keyboardShouldPersistTaps="handled"
          bounces={false}
          contentContainerClassName={wide ? 'grow flex-row' : 'grow'}
        >
          {brand}
          {wide ? (
            <View className="grow-[1.5] basis-0 items-center justify-center p-6">
              <FocusArea field className="w-full max-w-[400px] gap-4">
                {form}
                <View className="gap-3">{footer}</View>
              </FocusArea>
            </View>
          ) : (
            <View className="-mt-8 grow gap-4 rounded-t-sheet bg-canvas px-4 pb-4 pt-6">
              {form}
            </View>
          )}
        </ScrollView>
        <ToastOutlet position={{bottom: 16}} />
      </View>
      {!wide && <ActionBar inset={insets.bottom}>{footer}</ActionBar>}
      <LanguageSheet
        visible={choosingLanguage}
        onClose={() => setChoosingLanguage(false)}
      />
    </KeyboardAvoidingView>
  );
}
