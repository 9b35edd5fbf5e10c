import {useRememberedSwitch} from './useRememberedSwitch';

/** Whether the camera under a search field is open, as the user last left it. */
export const useCameraLeftOpen = () => useRememberedSwitch('cameraOpen');
