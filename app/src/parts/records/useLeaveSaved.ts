import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../components/feedback/useToast';

/** Gives the way out of a form's screen once its record is saved. */
export function useLeaveSaved() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  return () => {
    // The user may have gone back already, while a slow save was under way.
    if (navigation.isFocused()) navigation.goBack();
    toast({message: t('common.saved'), tone: 'good'});
  };
}
