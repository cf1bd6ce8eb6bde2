import { DEVICE_STANDINGS, filterByPhrase, groupBy, standingOf } from '@picket/core';
import { useState } from 'react';
import { watchDevices } from '../../api/devices';
import { useMembers } from '../team/useTeam';
import { useAdminList } from '../useAdminList';
import { useNow } from '../useNow';

const byUrgencyThenName = (a, b) =>
  DEVICE_STANDINGS.indexOf(a.standing) - DEVICE_STANDINGS.indexOf(b.standing) ||
  a.userName.localeCompare(b.userName) ||
  a.id.localeCompare(b.id);

/** The members' devices, each with its `userName` and `standing`, and the search and filter over them. */
export function useDevices() {
  const devices = useAdminList(watchDevices);
  const members = useMembers();
  const now = useNow();
  const [search, setSearch] = useState('');
  const [standing, setStanding] = useState(null);

  const names = new Map(members.items.map(({ userId, name }) => [userId, name]));
  const all = devices.items
    .filter(({ userId }) => names.has(userId))
    .map((device) => ({ ...device, userName: names.get(device.userId), standing: standingOf(device, now) }))
    .sort(byUrgencyThenName);
  const found = filterByPhrase(all, search, ({ userName, model }) => `${userName} ${model ?? ''}`);
  const byStanding = groupBy(found, (device) => device.standing);

  const lists = [devices, members];
  return {
    phase: ['failed', 'loading'].find((phase) => lists.some((list) => list.phase === phase)) ?? 'ready',
    error: devices.error ?? members.error,
    offline: devices.offline,
    retry: () => lists.forEach((list) => list.retry()),
    total: all.length,
    shown: standing ? (byStanding.get(standing) ?? []) : found,
    byStanding,
    search,
    setSearch,
    standing,
    setStanding,
  };
}
