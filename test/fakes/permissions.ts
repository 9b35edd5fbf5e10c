// react-native-permissions, after RNPermissionHandlerBluetooth.mm and RNPermissionsModuleImpl.kt.
const named = (system, ...names) =>
  Object.fromEntries(names.map(name => [name, `${system}.${name}`]));

export const PERMISSIONS = {
  ANDROID: named(
    'android',
    'CAMERA',
    'BLUETOOTH_SCAN',
    'BLUETOOTH_CONNECT',
    'ACCESS_FINE_LOCATION',
  ),
  IOS: named('ios', 'CAMERA', 'BLUETOOTH'),
};

export const system = {answers: {}, asked: [], bluetoothOn: true};

const each = (names, statusOf) =>
  Object.fromEntries(
    names.map(name => [
      name,
      statusOf(name, system.answers[name] ?? 'granted'),
    ]),
  );

export const checkMultiple = async names =>
  each(names, (name, answer) =>
    name.startsWith('android') && answer === 'blocked' ? 'denied' : answer,
  );

export async function requestMultiple(names) {
  system.asked.push(...names);
  return each(names, (name, answer) =>
    name === 'ios.BLUETOOTH' && !system.bluetoothOn ? 'unavailable' : answer,
  );
}
