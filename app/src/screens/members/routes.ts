import type {Screens} from '../../navigation/types';
import {MemberDetailScreen} from './MemberDetailScreen';
import {MemberFormScreen} from './MemberFormScreen';
import {MembersScreen} from './MembersScreen';

export type MembersParams = {
  Members: undefined;
  MemberDetail: {id: string};
  MemberForm: {id?: string} | undefined;
};

export const membersScreens: Screens<MembersParams> = {
  Members: MembersScreen,
  MemberDetail: MemberDetailScreen,
  MemberForm: MemberFormScreen,
};
