import {OverlayHost} from '../../components/OverlayHost';
import type {ScreenProps} from '../../navigation/types';
import {SignInScreen} from '../auth/SignInScreen';

export const JoinCompanyScreen = ({navigation}: ScreenProps<'JoinCompany'>) => (
  <OverlayHost>
    <SignInScreen onBack={navigation.goBack} />
  </OverlayHost>
);
