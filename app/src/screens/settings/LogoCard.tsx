import {routes} from '@stockslip/core/api/routes';
import {Refusal} from '@stockslip/core/checks/refusal';
import {LOGO_LIMITS} from '@stockslip/core/printouts/printout';
import {Image} from 'expo-image';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconTile} from '../../components/basics/IconTile';
import {Text} from '../../components/basics/Text';
import {Button} from '../../components/buttons/Button';
import {IconButton} from '../../components/buttons/IconButton';
import {Card} from '../../components/cards/Card';
import {useConfirm} from '../../components/feedback/useConfirm';
import {useToast} from '../../components/feedback/useToast';
import {FileTooLarge} from '../../devices/files';
import {useDevices} from '../../devices/useDevices';
import {useAttempt} from '../../hooks/useAttempt';
import {useSession} from '../../hooks/useSession';
import {usePhotoSource} from '../../parts/products/usePhotoSource';
import {
  useRemoveLogoMutation,
  useSetLogoMutation,
} from '../../services/companyApi';

/** A logo is stored as soon as it is chosen, since only the server can say whether it will do. */
export function LogoCard() {
  const {t} = useTranslation();
  const {files} = useDevices();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const toast = useToast();
  const {logoUrl} = useSession().company;
  const source = usePhotoSource(logoUrl);
  const [setLogo, {isLoading}] = useSetLogoMutation();
  const [removeLogo] = useRemoveLogoMutation();

  async function choose() {
    const file = await files
      .pick({maxBytes: routes.setLogo.uploadLimit})
      .catch((error: unknown) => {
        throw error instanceof FileTooLarge
          ? new Refusal('bad_logo', error.name)
          : error;
      });
    if (!file) return;
    await setLogo({body: file.bytes}).unwrap();
    toast({message: t('invoices.logo.saved'), tone: 'good'});
  }

  async function remove() {
    const confirmed = await confirm({
      title: t('invoices.logo.removeQuestion'),
      confirmLabel: t('invoices.logo.remove'),
      destructive: true,
    });
    if (confirmed) await removeLogo().unwrap();
  }

  return (
    <Card label={t('invoices.logo.title')} className="gap-3">
      <View className="flex-row items-center gap-3">
        {logoUrl ? (
          <>
            {/* On white in both themes, as it is on paper. */}
            <View className="h-20 flex-1 rounded-xl bg-white p-2">
              <View className="flex-1">
                <Image
                  alt={t('invoices.logo.title')}
                  source={source}
                  contentFit="contain"
                  style={StyleSheet.absoluteFill}
                />
              </View>
            </View>
            <IconButton
              label={t('invoices.logo.remove')}
              icon="trash-outline"
              variant="raised"
              tone="bad"
              onPress={() => attempt(remove)}
            />
          </>
        ) : (
          <>
            <IconTile icon="image-outline" />
            <Text variant="caption" className="flex-1">
              {t('invoices.logo.hint', {mb: LOGO_LIMITS.megabytes})}
            </Text>
          </>
        )}
      </View>
      <Button
        label={t('invoices.logo.choose')}
        variant="secondary"
        busy={isLoading}
        onPress={() => attempt(choose)}
      />
    </Card>
  );
}
