import {persistedSlice, type Phone} from './browserPhone';

/** A phone's storage with the stand-in printer already chosen: `openPhone(user, {storage: withPrinter()})`. */
export const withPrinter = (settings = {}) => ({
  'persist:printSettings': persistedSlice({
    printer: {
      id: '02:00:00:00:00:01',
      name: 'Counter printer',
      link: 'classic',
    },
    ...settings,
  }),
});

/** The text of each slip that the printer has decoded from the app's bytes, first one first, once there are `count`. */
export async function printedSlips(phone: Phone, count = 1) {
  const slips = phone.panel('Printer').getByRole('article');
  if (count > 0) await slips.nth(count - 1).waitFor();
  return (await slips.allTextContents()).map(text => text.trimEnd()).reverse();
}

/** Each image on the latest slip, as a PNG of the printer's own dots. */
export async function printedImages(phone: Phone) {
  const images = await phone
    .panel('Printer')
    .getByRole('article')
    .first()
    .getByRole('img')
    .all();
  const addresses = await Promise.all(
    images.map(image => image.getAttribute('src')),
  );
  return addresses.map(address =>
    Buffer.from(address!.split(',')[1]!, 'base64'),
  );
}
