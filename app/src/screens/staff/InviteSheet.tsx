import {useTranslation} from 'react-i18next';
import {QrCode} from '../../components/basics/QrCode';
import {Text} from '../../components/basics/Text';
import {Button} from '../../components/buttons/Button';
import {Sheet} from '../../components/overlays/Sheet';
import {writeInviteLink} from '../../features/session/inviteLink';
import {selectServerAddress} from '../../features/session/selectors';
import {useAttempt} from '../../hooks/useAttempt';
import {useFormat} from '../../hooks/useFormat';
import {useSession} from '../../hooks/useSession';
import {useShareText} from '../../hooks/useShareText';
import type {Reply} from '../../services/transport';
import {useAppSelector} from '../../store/hooks';

export type Invited = Reply<'inviteStaff'>;

export function InviteSheet({
  invited: {name, inviteCode, inviteExpiresAt},
  onClose,
}: {
  invited: Invited;
  onClose: () => void;
}) {
  const {t} = useTranslation();
  const shareText = useShareText();
  const {company} = useSession();
  const server = useAppSelector(selectServerAddress);
  const attempt = useAttempt();
  const link = writeInviteLink({server, inviteCode});
  const title = t('staff.invite.title', {name});
  const validity = t('staff.invite.validity', {
    date: useFormat().dateTime(inviteExpiresAt),
  });

  const share = () =>
    attempt(() =>
      shareText(
        `${t('staff.invite.message', {company: company.name, link, server, inviteCode})}\n${validity}`,
        title,
      ),
    );

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={t('common.share')}
          icon="share-social-outline"
          onPress={share}
        />
      }
    >
      <Text tone="muted">{t('staff.invite.howTo')}</Text>
      <QrCode value={link} label={t('staff.invite.qr')} size={208} />
      <Text weight="monoBold" selectable className="text-center">
        {inviteCode}
      </Text>
      <Text variant="caption" className="text-center">
        {validity}
      </Text>
    </Sheet>
  );
}
