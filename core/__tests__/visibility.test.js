import { canSee, hasRole, ROLES } from '../src/index.js';

test.each([
  ['admin', [], [], true],
  ['manager', [], ['it'], true],
  ['staff', ['tools', 'vans'], ['it', 'vans'], true],
  ['staff', ['tools'], ['it'], false],
  ['staff', ['tools'], [], false],
  ['staff', [], [], false],
])('%s with tags %j, asset with tags %j: %s', (role, tagIds, assetTagIds, visible) => {
  expect(canSee({ role, tagIds }, { tagIds: assetTagIds })).toBe(visible);
});

test.each([
  ['admin', ['admin', 'manager', 'staff']],
  ['manager', ['manager', 'staff']],
  ['staff', ['staff']],
  ['owner', []],
])('the role %s may do the work of %j', (role, covered) => {
  expect(ROLES.filter((leastRole) => hasRole({ role }, leastRole))).toEqual(covered);
});

test('a misspelt requirement lets nobody in', () => {
  expect(hasRole({ role: 'admin' }, 'admins')).toBe(false);
});
