import {useState} from 'react';
import {View} from 'react-native';
import {Text} from '../../components/basics/Text';
import type {CameraFailure} from '../../devices/scanner';
import {classes} from '../../theme/classes';
import {CameraRefused} from './CameraRefused';
import {useCameraPermission} from './useCameraPermission';
import {Viewfinder, type ViewfinderProps} from './Viewfinder';

interface Props extends ViewfinderProps {
  /** Shown under the picture, while there is one. */
  hint?: string;
}

/** The camera, open for item after item for as long as it is mounted. */
export function CameraPanel({hint, ...props}: Props) {
  const {state, ask} = useCameraPermission();
  const [failure, setFailure] = useState<CameraFailure>();

  if (failure) {
    return (
      <CameraRefused cause={failure} onRetry={() => setFailure(undefined)} />
    );
  }
  if (state && state !== 'granted') {
    return (
      <CameraRefused
        cause={state === 'unavailable' ? 'missing' : 'denied'}
        onRetry={ask}
      />
    );
  }
  return (
    <>
      <View
        className={classes(
          'overflow-hidden rounded-card bg-scrim',
          props.shape === 'qr' ? 'h-72' : 'h-[21vh] max-h-48 min-h-32',
        )}
      >
        {state && <Viewfinder {...props} onFailure={setFailure} />}
      </View>
      {hint ? (
        <Text variant="caption" className="text-center">
          {hint}
        </Text>
      ) : null}
    </>
  );
}
