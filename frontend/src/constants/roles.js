import { ROLE_NAMES } from '@picket/core';

export const ROLE_LOOKS = {
  staff: { label: ROLE_NAMES.staff, icon: 'person', detail: 'Sees the assets and alerts of their tags.' },
  manager: {
    label: ROLE_NAMES.manager,
    icon: 'briefcase',
    detail: 'Sees everything. Edits sites, assets and tags.',
  },
  admin: {
    label: ROLE_NAMES.admin,
    icon: 'shield-checkmark',
    detail: 'Also runs the team, devices and organization.',
  },
};
