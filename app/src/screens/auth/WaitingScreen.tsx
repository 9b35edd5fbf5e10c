import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../../components/buttons/Button';
import {StatusBarGround} from '../../components/screen/StatusBarGround';
import {ErrorState} from '../../components/states/ErrorState';
import {useSignOut} from '../../parts/settings/useSignOut';
import {Logo} from './Logo';

/** Carries the launch screen on until it is known who is signed in. */
export function WaitingScreen({
  error,
  onRetry,
}: {
  error?: unknown;
  onRetry?: () => unknown;
}) {
  const {t} = useTranslation();
  const signOut = useSignOut();
  const {bottom} = useSafeAreaInsets();

  return error ? (
    <View className="flex-1 bg-canvas" style={{paddingBottom: bottom + 16}}>
      <StatusBarGround />
      <ErrorState error={error} onRetry={onRetry} />
      <Button
        label={t('auth.signOut.action')}
        variant="ghost"
        onPress={signOut}
      />
    </View>
  ) : (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="flex-1 items-center justify-center bg-primary"
    >
      <Logo height={120} />
    </View>
  );
}
