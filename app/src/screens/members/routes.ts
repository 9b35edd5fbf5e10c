import type {Screens} from '../../navigation/types';

export type MembersParams = {
  Members: undefined;
  MemberDetail: {id: string};
  MemberForm: {id?: string} | undefined;
};

export const membersScreens: Partial<Screens<MembersParams>> = {};
