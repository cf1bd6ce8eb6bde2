import { localSenderEnvironment } from '../../dev/functions/connect.js';

const visit = (query) => fetch(`${localSenderEnvironment().OPEN_APP_URL}?${new URLSearchParams(query)}`);

test("a mail's link leads on into the app", async () => {
  const response = await visit({ groupId: 'upload-1' });
  expect(response.headers.get('refresh')).toBe('0; url=picket://alert-groups/upload-1');
  expect(await response.text()).toContain('href="picket://alert-groups/upload-1"');
});

test('a link with anything but an id leads nowhere, and none of it is shown', async () => {
  const response = await visit({ alertId: '"><b>Drill' });
  expect(response.status).toBe(404);
  expect(await response.text()).not.toMatch(/Drill|picket:/);
});
