import type {ComponentType} from 'react';
import {OverlayHost} from '../../components/OverlayHost';
import type {AppNavigation, Screens} from '../../navigation/types';
import {AddAddressScreen} from './AddAddressScreen';
import {CreateCompanyScreen} from './CreateCompanyScreen';
import {SignInScreen} from './SignInScreen';

export type AuthParams = {
  AddAddress: undefined;
  JoinCompany: undefined;
  NewCompany: undefined;
};

/** A screen from before Home, opened by someone who is signed in. */
const onStack = (Step: ComponentType<{onBack: () => void}>) =>
  function StackedStep({navigation}: {navigation: AppNavigation}) {
    return (
      <OverlayHost>
        <Step onBack={navigation.goBack} />
      </OverlayHost>
    );
  };

export const authScreens: Screens<AuthParams> = {
  AddAddress: onStack(AddAddressScreen),
  JoinCompany: onStack(SignInScreen),
  NewCompany: onStack(CreateCompanyScreen),
};
