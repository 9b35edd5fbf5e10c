import {ROLES, type Roles} from '@stockslip/core/roles/roles';
import {useTranslation} from 'react-i18next';

export function useRolesText() {
  const {t} = useTranslation();
  return (roles: Roles) =>
    ROLES.filter(role => roles.includes(role))
      .map(role => t(`common.roles.${role}`))
      .join(' · ');
}
