import {memo, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../basics/Text';
import {Button} from '../buttons/Button';
import {Overlay} from '../overlays/Overlay';
import {SheetPanel} from '../overlays/SheetPanel';
import {FeedbackStateContext} from './context';

/** Without `memo`, it and the host that it draws in would redraw each other for ever. */
export const ConfirmOutlet = memo(function ConfirmOutlet() {
  const {t} = useTranslation();
  const {question} = useContext(FeedbackStateContext);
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
          <>
            <Button
              label={confirmLabel}
              variant={destructive ? 'danger' : 'primary'}
              onPress={() => answer(true)}
            />
            <Button label={cancelLabel} variant="secondary" onPress={decline} />
          </>
        }
      >
        {message ? <Text tone="muted">{message}</Text> : null}
      </SheetPanel>
    </Overlay>
  );
});
