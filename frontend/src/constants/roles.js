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

export const NO_TAGS_WARNING = {
  tone: 'warn',
  icon: 'eye-off',
  message: 'With no tags, staff see no assets and get no alerts. Their phones still scan.',
};

export const ASK_FOR_A_TAG =
  'You see the assets and alerts that share a tag with you. Ask your administrator for one.';
