import type {Me} from '@stockslip/core/api/auth';
import type {RootState} from '../../store/types';

export type Session = Me & {[Key in 'staff' | 'company']: NonNullable<Me[Key]>};

const inCompany = (me: Me | null): me is Session =>
  Boolean(me?.staff && me.company);

export const selectSession = ({session: {me}}: RootState) =>
  inCompany(me) ? me : null;

export const selectServerAddress = (state: RootState) => state.session.address;
