import { MINUTE_MS } from '@picket/core';
import { provePassword } from './account';
import { callFunction } from './client';

export const saveOrganization = (firebase, organization) =>
  callFunction(firebase, 'saveOrganization', organization, { timeoutMs: MINUTE_MS });

export async function deleteOrganization(firebase, { name, password }) {
  await provePassword(firebase, password);
  await callFunction(firebase, 'deleteOrganization', { name }, { timeoutMs: 9 * MINUTE_MS });
}
