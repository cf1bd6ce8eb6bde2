import { PHONE_START_SPOT, positionAround } from '../world/places.js';
import { PLOTS } from '../world/plan.js';

export const COMPANY_NAME = 'Hartwell Builders';
export const MAIL_DOMAIN = 'hartwell.test';
export const PASSWORD = 'picket-demo';
export const BEACON_UUID = '7a1c5e42-90d3-4b6f-8c27-e5b8a3f04d19';

const VAN_SPOT = [30, 136];

/**
 * Where equipment can be. A place with `site` settings is a site. One with a `keeper` has that person's phone
 * scanning in it; at the others nobody hears a beacon.
 */
export const PLACES = {
  // With no cooldown, every press of "Carry it out" raises an alert.
  yard: { ...PLOTS.yard, keeper: 'luis', site: { name: 'North Yard', cooldownMin: 0 } },
  riverside: { ...PLOTS.riverside, keeper: 'priya', site: { name: 'Riverside Lofts' } },
  school: { ...PLOTS.school, keeper: 'tomasz', site: { name: 'Linden School', cooldownMin: 5 } },
  van: { centre: VAN_SPOT, radiusM: 40, bays: [VAN_SPOT], keeper: 'grace' },
  meadow: { bays: [[20, -172]] },
  park: { bays: [[-52, 296]] },
};

/** The first three are the logins. Each key is the start of a mail address. */
export const PEOPLE = {
  admin: { name: 'Dana Whitfield', role: 'admin', tags: [], phone: ['ios', 'iPhone 16'] },
  manager: { name: 'Marcus Bell', role: 'manager', tags: [], phone: ['android', 'Pixel 9'] },
  staff: {
    name: 'Sam Okafor',
    role: 'staff',
    tags: ['Power tools', 'Survey'],
    phone: ['android', 'Galaxy A55'],
  },
  luis: {
    name: 'Luis Ortega',
    role: 'staff',
    tags: ['Plant', 'Access'],
    phone: ['android', 'Galaxy XCover7'],
  },
  priya: { name: 'Priya Raman', role: 'manager', tags: [], phone: ['ios', 'iPhone 15'] },
  tomasz: {
    name: 'Tomasz Wójcik',
    role: 'staff',
    tags: ['Power tools', 'Safety'],
    phone: ['android', 'Pixel 8a'],
  },
  grace: { name: 'Grace Lindqvist', role: 'staff', tags: ['Survey', 'IT'], phone: ['ios', 'iPhone 14'] },
};

/** The asset that "Carry it out" takes at first. Every login may see it. */
export const FIRST_TO_CARRY = 'Angle grinder';

/** Beacons that are linked to nothing, within range of a new phone, for "Scan nearby" and "Link beacons". */
export const SPARE_BEACONS = [1, 2, 3].map((minor, nth) => ({
  uuid: BEACON_UUID,
  major: 100,
  minor,
  position: positionAround([PHONE_START_SPOT[0] - 24, PHONE_START_SPOT[1] - 2], nth),
}));
