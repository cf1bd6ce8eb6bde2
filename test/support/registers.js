import { ORIGIN } from '../../dev/world/origin.js';
import { STOCK_UUID } from './assets.js';

const KINDS = [
  'Hammer drill',
  'Angle grinder',
  'Laser level',
  'Generator',
  'Plate compactor',
  'Site radio',
  'Welder',
];
const TAGS = ['Power tools', 'Survey', 'Plant'];

const REGISTER_HEADER = 'Tool name;Serial No.;Category;Bought;Beacon UUID;Major;Minor';

export const toolName = (number) => `${KINDS[number % KINDS.length]} ${number}`;

/** A register as a spreadsheet saves it. Tools up to `withBeacons` have a beacon whose minor is their number. */
export function registerText(count, withBeacons = count) {
  const rows = Array.from({ length: count }, (_, index) => {
    const number = index + 1;
    const beacon = number <= withBeacons ? `${STOCK_UUID.toUpperCase()};1;${number}` : ';;';
    return `${toolName(number)};SN-${10_000 + number};${TAGS[number % TAGS.length]};2025-03-14;${beacon}\r\n`;
  });
  return `\ufeffTool register\r\n\r\n${REGISTER_HEADER}\r\n${rows.join('')}`;
}

/** One of those beacons, for the simulated phone. */
export const beaconOnAir = (minor, rssi) => ({ uuid: STOCK_UUID, major: 1, minor, rssi });

/** A round site about where the simulated phone starts. */
export async function addYard({ admin }, name = 'North Yard', center = ORIGIN) {
  const yard = { name, shape: 'circle', center, radiusM: 100 };
  return { ...yard, ...(await admin.call('saveSite', yard)) };
}
