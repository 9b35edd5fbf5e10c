import type {DocumentType} from '@stockslip/core/documents/types';
import {
  can,
  canPost,
  canRead,
  type Permission,
} from '@stockslip/core/roles/permissions';
import {onlyReads} from '@stockslip/core/roles/roles';
import {useMemo} from 'react';
import {useSession} from './useSession';

export function usePermissions() {
  const {roles} = useSession().staff;
  return useMemo(
    () => ({
      roles,
      onlyReads: onlyReads(roles),
      can: (permission: Permission) => can(roles, permission),
      canPost: (type: DocumentType) => canPost(roles, type),
      canRead: (type: DocumentType) => canRead(roles, type),
    }),
    [roles],
  );
}
