import { describeMovement, homeSiteIdOf, registerColumns, statusAt } from '@picket/core';
import { format } from 'date-fns/format';
import { ALERT_LOOKS } from '../constants/alerts';
import { ROLL_CALL_LOOKS } from '../constants/rollCall';
import { STATUS_LOOKS } from '../constants/statuses';
import { phoneTimeZone } from './times';

const LONGEST_TITLE = 50;

/** Names come from users, so only their letters and digits go into a file's name. */
export function exportFileName(title, now) {
  const words = title.normalize('NFC').match(/[\p{L}\p{N}]+/gu);
  return `${[...words.join('-')].slice(0, LONGEST_TITLE).join('')}-${format(now, 'yyyy-MM-dd')}.csv`;
}

/** On the phone's clock, as the screens are, and in the one form that every spreadsheet reads as a time. */
function timeColumn(header, timeOf) {
  return [
    `${header} (${phoneTimeZone()})`,
    (record) => timeOf(record) && format(timeOf(record), 'yyyy-MM-dd HH:mm:ss'),
  ];
}

const degrees = (value) => value && Number(value.toFixed(6));
const pointColumns = (lat, lng) => [
  ['Latitude', (record) => degrees(record[lat])],
  ['Longitude', (record) => degrees(record[lng])],
];

export const assetColumns = ({ sitesById, tagsById }, now) => [
  ...registerColumns(tagsById),
  ['Status', (asset) => STATUS_LOOKS[statusAt(asset, now)].label],
  ['Last site', (asset) => sitesById.get(homeSiteIdOf(asset))?.name],
  timeColumn('Last seen', ({ lastSeenAt }) => lastSeenAt),
  ...pointColumns('lastLat', 'lastLng'),
  timeColumn('Missing since', ({ missingSince }) => missingSince),
];

export const alertColumns = () => [
  timeColumn('Time', ({ createdAt }) => createdAt),
  ['Asset', ({ assetName }) => assetName],
  ['Event', ({ type }) => ALERT_LOOKS[type].label],
  ['Site', ({ siteName }) => siteName],
  ...pointColumns('lat', 'lng'),
  ['Acknowledged by', ({ ackAt, ackByName }) => ackAt && (ackByName ?? 'A former member')],
  timeColumn('Acknowledged', ({ ackAt }) => ackAt),
];

export const movementColumns = (asset) => [
  timeColumn('Time', ({ at }) => at),
  ['Asset', () => asset.name],
  ['Serial number', () => asset.serial],
  ['Event', ({ type }) => ALERT_LOOKS[type].label],
  ['Site', ({ siteName }) => siteName],
  ...pointColumns('lat', 'lng'),
  ['Remark', (movement) => describeMovement(movement).remark],
];

/** For assets that each carry their `result` in the roll call. */
export const rollCallColumns = (site, { heardAt, startedAt }, tagsById) => [
  ['Result', ({ result }) => ROLL_CALL_LOOKS[result].label],
  ...registerColumns(tagsById, ['name', 'serial', 'tags']),
  timeColumn('Heard', ({ id }) => heardAt[id]),
  timeColumn('Last seen by any phone', ({ lastSeenAt }) => lastSeenAt),
  timeColumn('Missing since', ({ missingSince }) => missingSince),
  ['Site', () => site.name],
  timeColumn('Roll call started', () => startedAt),
];

export const SKIPPED_COLUMNS = [
  ['Row', ({ row }) => row],
  ['Name', ({ name }) => name],
  ['Why it was skipped', ({ reason }) => reason],
];
