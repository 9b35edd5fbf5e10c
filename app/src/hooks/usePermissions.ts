import type {DocumentType} from '@stockslip/core/documents/types';
import {
  postsDraft,
  postsType,
  readsType,
} from '@stockslip/core/roles/ownPlaces';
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
      mayPostDraft: (draft: Parameters<typeof postsDraft>[1]) =>
        postsDraft(staff, draft),
      canRead: (type: DocumentType) => readsType(staff, type),
    }),
    [roles, staff],
  );
}
