import type {ComponentType} from 'react';
import {OverlayHost} from '../../components/overlays/OverlayHost';
import type {AppNavigation} from '../../navigation/types';

/** A screen from before Home, opened by someone who is signed in. */
export const onStack = (Step: ComponentType<{onBack: () => void}>) =>
  function StackedStep({navigation}: {navigation: AppNavigation}) {
    return (
      <OverlayHost>
        <Step onBack={navigation.goBack} />
      </OverlayHost>
    );
  };
