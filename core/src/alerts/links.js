import { idField } from '../schemas/fields.js';

const FOLDERS = { alertId: 'alerts', groupId: 'alert-groups' };
const APP_LINK = /^picket:\/\/([a-z-]+)\/([^/?#]+)\/?(?:[?#].*)?$/;

/** What a push or a link opens, `{ alertId }` or `{ groupId }`; null when the data names neither. */
export function noticeTarget(data) {
  const key = Object.keys(FOLDERS).find((name) => idField.safeParse(data?.[name]).success);
  return key ? { [key]: data[key] } : null;
}

export function appLinkTo(target) {
  const [[key, id]] = Object.entries(target);
  return `picket://${FOLDERS[key]}/${id}`;
}

export function targetOfAppLink(url) {
  const [, folder, id] = APP_LINK.exec(url) ?? [];
  const key = Object.keys(FOLDERS).find((name) => FOLDERS[name] === folder);
  return key ? noticeTarget({ [key]: id }) : null;
}

/** A reminder gathers alerts of different uploads, so its group is kept in a field of its own. */
export const REMINDER_GROUP_PREFIX = 'reminder-';

export const groupFieldOf = (groupId) =>
  groupId.startsWith(REMINDER_GROUP_PREFIX) ? 'reminderGroupId' : 'groupId';
