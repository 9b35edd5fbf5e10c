/** In bytes: what every BLE connection carries, and what printers are known to take. */
export const SMALLEST_PACKET = 20;
export const LARGEST_PACKET = 100;

/** BLE has no printing profile. These are the services and characteristics that ESC/POS printers use. */
const PRINT_CHANNELS = [
  {service: '18f0', print: '2af1', status: '2af0'},
  {
    service: '49535343-fe7d-4ae5-8fa9-9fafd205e455',
    print: '49535343-8841-43f4-a8d4-ecbe34729bb3',
    status: '49535343-1e4d-4bd9-ba61-23c647249616',
  },
  {
    service: 'e7810a71-73ae-499d-8c15-faa9aef0c3f2',
    print: 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
    status: 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
  },
  {service: 'ff00', print: 'ff02', status: 'ff01'},
];

const longForm = (uuid: string) =>
  uuid.toLowerCase().replace(/^.{4}$/, '0000$&-0000-1000-8000-00805f9b34fb');

export const PRINT_SERVICES = PRINT_CHANNELS.map(({service}) =>
  longForm(service),
);

interface Characteristic {
  service: string;
  characteristic: string;
  properties: Partial<
    Record<'Write' | 'WriteWithoutResponse' | 'Notify', unknown>
  >;
}

/** Only a known one: writing to whatever is writable could reconfigure some other gadget. */
export function findPrintChannel<Offer extends Characteristic>(
  offered: Offer[],
) {
  const find = (service: string, characteristic: string) =>
    offered.find(
      offer =>
        longForm(offer.service) === longForm(service) &&
        longForm(offer.characteristic) === longForm(characteristic),
    );

  for (const known of PRINT_CHANNELS) {
    const print = find(known.service, known.print);
    const status = find(known.service, known.status);
    if (print?.properties.Write || print?.properties.WriteWithoutResponse)
      return {print, status: status?.properties.Notify ? status : undefined};
  }
  return undefined;
}
