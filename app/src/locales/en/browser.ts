export const browser = {
  invited: 'You opened an invite while already signed in.',
  update: {
    ready: 'A new version of Stockslip is ready.',
    action: 'Update',
    otherTabs: 'Close Stockslip’s other tabs first.',
  },
  drafts: {
    evictable:
      'This browser may clear drafts and waiting closings when it is short of space or left unused. Post them soon, or install Stockslip from the browser’s menu.',
    plainHttp:
      'Without HTTPS, this browser may clear drafts and waiting closings when it is short of space or left unused. Post them soon.',
  },
  plainHttp:
    'This server has no HTTPS, so the connection is not private. HTTPS would also add starting offline, scanning by camera, and Bluetooth and USB printers.',
};
