export const scanning = {
  camera: 'Camera',
  openSettings: 'Open settings',
  barcode: {
    title: 'Scan a barcode',
    hint: 'Hold the barcode inside the frame.',
  },
  qr: {title: 'Scan a QR code', hint: 'Hold the QR code inside the frame.'},
  scale: {
    title: 'Scale labels',
    how: 'A scale writes the weight or the price into its barcode. Give the product that barcode with zeros there: {{barcode}}.',
    question: 'What your labels carry',
    kinds: {
      none: 'No scale',
      weight: 'Weight',
      price: 'Price with cents',
      wholePrice: 'Price without cents',
    },
    unread: 'Such labels are not read',
    means: '{{figure}} is {{value}}',
    kilograms: '{{qty}} kg',
    notSetUp:
      'This is a scale’s label for {{name}}. Does it carry weight or price?',
    setUp: 'Choose',
    askOwner:
      'This is a scale’s label for {{name}}. Ask the owner to set up Scale labels in Settings.',
    noPrice:
      '{{name}} needs the retail price that the scale uses before its labels can be read.',
  },
  denied: {
    title: 'Allow the camera to scan',
    message:
      'Stockslip may not use the camera. Allow it in the device’s settings.',
  },
  asking: 'Allow the camera when the browser asks.',
  refused: {
    title: 'The browser keeps the camera off',
    message: 'Allow the camera for this site, by the icon beside the address.',
  },
  busy: {
    title: 'The camera does not answer',
    message:
      'Check that it is connected, and that no other program is using it.',
  },
  insecure: {
    title: 'The camera needs HTTPS',
    message:
      'Browsers give no camera to this address. Type the code, or use a handheld scanner.',
  },
  noDecoder: {
    title: 'The code reader did not load',
    message: 'It needs the server the first time. Check the connection.',
  },
  missing: {
    title: 'This device has no camera',
    message: 'Type the code, or use a handheld scanner.',
  },
};
