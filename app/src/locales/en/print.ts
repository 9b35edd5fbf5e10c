export const print = {
  preview: 'Slip preview',
  posted: 'Posted as {{number}}',
  restKept: 'What was not delivered is kept as a new draft.',
  next: 'New',
  copies: 'Copies',
  printCopies: 'Print {{copies}} copies',
  sent_one: 'Sent to {{name}}',
  sent_other: '{{count}} copies sent to {{name}}',
  missingCharacters: 'This character set prints some characters as “?”.',
  change: 'Change',
  settings: 'Printer settings',
  settingsTitle: 'Printer',
  choose: 'Choose a printer',
  paired: 'Paired',
  nonePaired: 'None paired yet',
  pairedDevices: 'Paired with this device',
  nearby: 'Nearby',
  links: {classic: 'Bluetooth', ble: 'Bluetooth LE', serial: 'Serial'},
  dialog: 'Print dialog',
  dialogFailed: 'The print dialog did not open. Reload the page and try again.',
  anyPrinter: 'Any printer',
  printerOn: '{{link}} printer',
  suits: {
    dialog: 'Any printer that this device has, or a PDF',
    ble: 'Straight to a pocket or counter printer',
    serial:
      'Straight to one on a serial port, or paired by Bluetooth in this device’s settings',
  },
  dialogOnly:
    'Printing straight to a receipt printer takes Chrome or Edge, and an HTTPS address.',
  chooseAgain:
    'Nothing was printed. Switch {{name}} on, and pick it in the browser’s list.',
  inUse: 'In use',
  pairing: 'Pairing…',
  searching: 'Searching…',
  searchAgain: 'Search again',
  noneFound: 'No printer found',
  noneFoundHint:
    'Switch the printer on, bring it close and search again. On Android 11 or older, turn Location on too.',
  forget: 'Forget this printer',
  forgotten: 'Printer forgotten',
  width: 'Paper width',
  millimetres: '{{width}} mm',
  onEverySlip: 'On every slip of {{company}}',
  header: 'Header',
  headerExample: 'Address, phone or tax number',
  footer: 'Footer',
  footerExample: 'Terms, or a word of thanks',
  hardware: 'What the printer can do',
  charset: 'Character set',
  charsetHint: 'If accents or Chinese come out wrong, make a test print.',
  whichSample: 'Which sample prints correctly?',
  cut: 'Cut after each copy',
  cutHint: 'For printers with a cutter',
  test: 'Test print',
  noBluetooth: 'This device has no Bluetooth. Share the slip as text instead.',
  bluetoothSilent:
    'Bluetooth did not answer. Switch it off and on, then try again.',
  permission: {
    title: 'Allow Bluetooth to print',
    message:
      'Stockslip uses Bluetooth only to find your printer and send it slips. Allow it in the device’s settings, then try again.',
    action: 'Open settings',
  },
  off: {
    title: 'Bluetooth is off',
    message: 'Turn on Bluetooth to reach the printer.',
    action: 'Turn on Bluetooth',
    still: 'Try again once Bluetooth is on.',
  },
  failed: 'Printing failed',
  partlySent:
    '{{cause}}\n\nCopies sent: {{done}} of {{total}}. Retry sends only the rest.',
  failures: {
    bluetooth_off: 'Bluetooth was switched off.',
    scan_failed:
      'The search did not start. On older Android phones, Location has to be on.',
    chooser_failed:
      'The browser did not open its list of printers. Check that this site may use them, and try again.',
    pairing_failed:
      'Could not pair with {{name}}. If it asks for a PIN, try 0000 or 1234.',
    unreachable:
      '{{name}} does not answer. Check that it is on, close by and not in use by another device.',
    not_a_printer:
      '{{name}} is not a printer that Stockslip can use. Choose another.',
    paper_out:
      '{{name}} is out of paper. Put in a new roll and close the cover.',
    send_failed:
      'The slip did not get through to {{name}}. Check its paper and battery.',
  },
};
