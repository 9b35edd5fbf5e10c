import {memo, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useWide} from '../../hooks/useLayout';
import {Text} from '../basics/Text';
import {Button} from '../buttons/Button';
import {Overlay} from '../overlays/Overlay';
import {SheetPanel} from '../overlays/SheetPanel';
import {FeedbackStateContext} from './context';

/** Without `memo`, it and the host that it draws in would redraw each other for ever. */
export const ConfirmOutlet = memo(function ConfirmOutlet() {
  const {t} = useTranslation();
  const {question} = useContext(FeedbackStateContext);
  const wide = useWide();
  if (!question) return null;

  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t('common.cancel'),
    destructive,
    answer,
  } = question;
  const decline = () => answer(false);

  return (
    <Overlay visible label={title} onClose={decline}>
      <SheetPanel
        title={title}
        onClose={decline}
        footer={
          <View
            className={wide ? 'flex-row-reverse flex-wrap gap-2.5' : 'gap-2.5'}
          >
            <Button
              label={confirmLabel}
              className="min-w-32"
              variant={destructive ? 'danger' : 'primary'}
              onPress={() => answer(true)}
            />
            <Button
              label={cancelLabel}
              className="min-w-32"
              variant="secondary"
              onPress={decline}
            />
          </View>
        }
      >
        {message ? <Text tone="muted">{message}</Text> : null}
      </SheetPanel>
    </Overlay>
  );
});
