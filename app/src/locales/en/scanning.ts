export const scanning = {
  camera: 'Camera',
  openSettings: 'Open settings',
  barcode: {
    title: 'Scan a barcode',
    hint: 'Hold the barcode inside the frame.',
  },
  qr: {title: 'Scan a QR code', hint: 'Hold the QR code inside the frame.'},
  denied: {
    title: 'Allow the camera to scan',
    message:
      'Stockslip may not use the camera. Allow it in the phone’s settings.',
  },
  missing: {
    title: 'This phone has no camera',
    message: 'Type the code, or use a handheld scanner.',
  },
};
