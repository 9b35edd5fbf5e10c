import type {Characteristic} from 'react-native-ble-manager';

/** BLE has no printing profile. These are the services and characteristics that ESC/POS printers use. */
const PRINT_CHANNELS = [
  ['18f0', '2af1'],
  [
    '49535343-fe7d-4ae5-8fa9-9fafd205e455',
    '49535343-8841-43f4-a8d4-ecbe34729bb3',
  ],
  [
    'e7810a71-73ae-499d-8c15-faa9aef0c3f2',
    'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
  ],
  ['ff00', 'ff02'],
];

const shortForm = (uuid: string) =>
  uuid.toLowerCase().replace(/^0000(.{4})-0000-1000-8000-00805f9b34fb$/, '$1');

/** Only a known one: writing to whatever is writable could reconfigure some other gadget. */
export function findPrintChannel(offered: Characteristic[]) {
  return PRINT_CHANNELS.flatMap(([service, characteristic]) =>
    offered.filter(
      offer =>
        shortForm(offer.service) === service &&
        shortForm(offer.characteristic) === characteristic,
    ),
  ).find(({properties}) => properties.Write || properties.WriteWithoutResponse);
}
