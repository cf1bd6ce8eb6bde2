import { useMemo } from 'react';
import { useMember } from '../context/SessionContext';

/** The part of the member that decides what they see. A new name or push token leaves it the same object. */
export function useViewer() {
  const { orgId, role, tagIds } = useMember();
  const tags = JSON.stringify(tagIds);
  return useMemo(() => ({ orgId, role, tagIds: JSON.parse(tags) }), [orgId, role, tags]);
}
