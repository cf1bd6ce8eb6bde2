const ACTIONS = [
  'moveTo',
  'placeBeacons',
  'removeBeacons',
  'setState',
  'setPermission',
  'receivePush',
  'openPush',
  'openLink',
  'chooseFile',
  'wake',
];

/** The simulated phone in a page, with the actions of dev/standIns/phone.js made async. */
export function phoneIn(page) {
  const act =
    (name) =>
    (...args) =>
      page.evaluate(([action, values]) => globalThis.picketPhone[action](...values), [name, args]);

  return {
    ...Object.fromEntries(ACTIONS.map((name) => [name, act(name)])),

    /** One part of its state, such as 'pushes', 'shared', 'clipboard' or 'pushToken'. */
    read: (key) => page.evaluate((name) => globalThis.picketPhone.getState()[name], key),

    /** Ends the app and starts it again by a tap on a push with this `data`, or on a link. */
    coldStart: ({ data, link }) =>
      page.goto(`/?${new URLSearchParams(link ? { link } : { push: JSON.stringify(data) })}`),
  };
}
