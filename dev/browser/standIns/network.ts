import type {LiveClient, Network} from '@stockslip/app/src/devices/network';
import {socketLive} from '@stockslip/app/src/devices/socketLive';
import {Refusal} from '@stockslip/core/checks/refusal';
import axios, {AxiosError} from 'axios';
import {switches} from '../switches';

export const network: Network = {
  isOnline: () => navigator.onLine && !switches.isOn('offline'),

  subscribe(onChange) {
    let online = network.isOnline();
    const check = () => {
      if (online !== network.isOnline()) onChange((online = !online));
    };
    const listening = new AbortController();
    window.addEventListener('online', check, {signal: listening.signal});
    window.addEventListener('offline', check, {signal: listening.signal});
    const unsubscribe = switches.subscribe(check);
    return () => {
      listening.abort();
      unsubscribe();
    };
  },
};

export const http = axios.create({
  async adapter(config) {
    if (!network.isOnline())
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (!switches.isOn('unauthorized')) return axios.getAdapter('xhr')(config);

    const {body} = new Refusal('unauthorized', 'The 401 switch is on.');
    return {
      status: 401,
      statusText: 'Unauthorized',
      data: body,
      headers: {'content-type': 'application/json'},
      config,
    };
  },
});

export const live: LiveClient = {
  open(options) {
    let close: (() => void) | undefined;
    const follow = (online: boolean) => {
      close?.();
      close = online ? socketLive.open(options) : undefined;
      if (!online) options.onDisconnect();
    };
    follow(network.isOnline());
    const unsubscribe = network.subscribe(follow);
    return () => {
      unsubscribe();
      close?.();
    };
  },
};
