import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {ButtonRow} from '../../../components/buttons/ButtonRow';
import {Sheet} from '../../../components/overlays/Sheet';
import type {Key} from './keys';
import {NumberPad} from './NumberPad';

interface Props {
  title: string;
  form: {onKey(key: Key): void; submit(): void; unsaved: boolean};
  onRemove?: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function KeypadSheet({form, onRemove, children, ...sheet}: Props) {
  'use memo';
  const {t} = useTranslation();
  return (
    <Sheet
      {...sheet}
      visible
      unsaved={form.unsaved}
      footer={
        <>
          <NumberPad onKey={form.onKey} />
          <ButtonRow>
            {onRemove && (
              <Button
                label={t('common.remove')}
                icon="trash-outline"
                variant="secondary"
                onPress={() => {
                  sheet.onClose();
                  onRemove();
                }}
              />
            )}
            <Button label={t('common.done')} onPress={form.submit} />
          </ButtonRow>
        </>
      }
    >
      {children}
    </Sheet>
  );
}
