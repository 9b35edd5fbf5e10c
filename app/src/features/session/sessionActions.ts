import type {Tokens} from '@stockslip/core/api/auth';
import {v4 as uuid} from 'uuid';
import {api, request} from '../../services/api';
import {call, exchange, type Request} from '../../services/transport';
import type {AppThunk} from '../../store/types';
import {attemptKept, serverChosen} from '../preferences/preferencesSlice';
import {selectServerAddress} from './selectors';

type Task = AppThunk<Promise<void>>;

/** Starts afresh under new tokens: nothing fetched under the old ones is kept. */
const enter =
  (tokens: Tokens, address?: string): Task =>
  async (dispatch, getState, {client}) => {
    const stored = client.begin(
      address ?? selectServerAddress(getState()),
      tokens,
    );
    dispatch(api.util.resetApiState());
    await stored;
  };

export const sendCode =
  (address: string, body: Request<'sendCode'>['body']): Task =>
  async (dispatch, _getState, {http}) => {
    await exchange(http, {address}, call('sendCode', {body}));
    dispatch(serverChosen(address));
  };

export const signIn =
  (address: string, body: Request<'signIn'>['body']): Task =>
  async (dispatch, getState, {http, browser}) => {
    const attemptId = getState().preferences.attemptId ?? uuid();
    dispatch(attemptKept(attemptId));
    const tokens = await exchange(
      http,
      {address},
      call('signIn', {body: {...body, attemptId}}),
    );
    dispatch(serverChosen(address));
    await dispatch(enter(tokens, address));
    dispatch(attemptKept(null));
    browser?.forgetInvite();
  };

export const createCompany =
  (body: Request<'createCompany'>['body']): Task =>
  async dispatch =>
    dispatch(enter(await dispatch(request('createCompany', {body}))));

export const switchCompany =
  (companyId: string): Task =>
  async dispatch =>
    dispatch(
      enter(await dispatch(request('switchCompany', {body: {companyId}}))),
    );

export const signOut =
  (): Task =>
  (_dispatch, _getState, {client}) =>
    client.signOut();

/** For what cannot go through the client: the live connection, and photos. */
export const accessToken =
  (): AppThunk<Promise<string>> =>
  (_dispatch, _getState, {client}) =>
    client.accessToken();
