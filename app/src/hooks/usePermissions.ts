import type {DocumentType} from '@stockslip/core/documents/types';
import {postsType, readsType} from '@stockslip/core/roles/ownPlaces';
import {can, type Permission} from '@stockslip/core/roles/permissions';
import {onlyReads} from '@stockslip/core/roles/roles';
import {useMemo} from 'react';
import {useSession} from './useSession';

export function usePermissions() {
  const {staff} = useSession();
  const {roles} = staff;
  return useMemo(
    () => ({
      roles,
      onlyReads: onlyReads(roles),
      can: (permission: Permission) => can(roles, permission),
      canPost: (type: DocumentType) => postsType(staff, type),
      canRead: (type: DocumentType) => readsType(staff, type),
    }),
    [roles, staff],
  );
}
