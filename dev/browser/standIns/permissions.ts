import type {Permissions} from '@stockslip/app/src/devices/permissions';
import {switches} from '../switches';
import {journal} from './journal';

const state = async () =>
  switches.isOn('permissionDenied') ? 'blocked' : 'granted';

export const permissions: Permissions = {
  check: state,
  request: state,
  openSettings: async () => journal.add({title: 'Opened the phone’s settings'}),
};
