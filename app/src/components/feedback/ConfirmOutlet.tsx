import {useTranslation} from 'react-i18next';
import {Button} from '../Button';
import {ModalWindow} from '../ModalWindow';
import {SheetPanel} from '../SheetPanel';
import {Text} from '../Text';
import {useFeedbackOn} from './context';

export function ConfirmOutlet({layer}: {layer?: string}) {
  const {t} = useTranslation();
  const {question} = useFeedbackOn(layer);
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
    <ModalWindow label={title} onClose={decline}>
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
    </ModalWindow>
  );
}
