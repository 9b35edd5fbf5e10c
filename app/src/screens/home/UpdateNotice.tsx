import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/feedback/Notice';
import {useToast} from '../../components/feedback/useToast';
import {useDevices} from '../../devices/useDevices';
import {saveAllDrafts} from '../../features/drafts/draftActions';
import {useAppDispatch} from '../../store/hooks';
import {useBrowserStatus} from '../../parts/browser/useBrowserStatus';

/** A new release is only ever offered, so it cannot cut into a draft. */
export function UpdateNotice() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const {browser} = useDevices();
  if (!useBrowserStatus()?.updateReady) return null;

  async function update() {
    if (!(await dispatch(saveAllDrafts())))
      toast({message: t('editor.notSaved'), tone: 'bad'});
    else if (!(await browser?.update()))
      toast({message: t('browser.update.otherTabs'), tone: 'caution'});
  }

  return (
    <Notice
      message={t('browser.update.ready')}
      action={{label: t('browser.update.action'), onPress: update}}
    />
  );
}
