import { groupBy, unique } from '@picket/core';

const ASSET_FIELDS = ['tagIds', 'lastSeenAt', 'lastLat', 'lastLng', 'lastAccuracyM'];

const withMillis = (record) =>
  Object.fromEntries(Object.entries(record).map(([name, value]) => [name, value?.toMillis?.() ?? value]));

async function readById(collection, ids, fieldMask) {
  const refs = unique(ids.filter(Boolean)).map((id) => collection.doc(id));
  const snapshots = refs.length > 0 ? await collection.firestore.getAll(...refs, { fieldMask }) : [];
  return new Map(snapshots.filter(({ exists }) => exists).map((doc) => [doc.id, withMillis(doc.data())]));
}

/** The alerts with their asset's present tags and their site's present mail setting. */
async function readAlerts({ org }, alertIds) {
  const alerts = [...(await readById(org.alerts, alertIds)).values()];
  const idsOf = (field) => alerts.map((alert) => alert[field]);
  const [assets, sites] = await Promise.all([
    readById(org.assets, idsOf('assetId'), ASSET_FIELDS),
    readById(org.sites, idsOf('siteId'), ['emailEnabled']),
  ]);
  return alerts.map((alert) => {
    const asset = assets.get(alert.assetId);
    const siteMails = sites.get(alert.siteId)?.emailEnabled ?? alert.delivery.email.state !== 'off';
    return { ...alert, asset, tagIds: (asset ?? alert).tagIds, mailed: alert.type === 'found' || siteMails };
  });
}

async function latestUserOf({ org }, token) {
  const { docs } = await org.devices.where('pushToken', '==', token).get();
  const devices = docs.map((doc) => doc.data()).filter(({ revoked }) => !revoked);
  return devices.sort((a, b) => b.authTime - a.authTime)[0]?.userId;
}

/** Members may write their own tokens, so two can list the same phone. It is its latest user's alone. */
async function readMembers(ctx) {
  const { docs } = await ctx.org.members.select('userId', 'email', 'role', 'tagIds', 'pushTokens').get();
  const members = docs.map((doc) => doc.data());
  const holdings = members.flatMap(({ userId, pushTokens }) =>
    unique(pushTokens)
      .filter((token) => typeof token === 'string')
      .map((token) => ({ userId, token })),
  );
  const owned = await Promise.all(
    [...groupBy(holdings, ({ token }) => token)].map(async ([token, holders]) =>
      holders.length === 1 ? holders[0] : { token, userId: await latestUserOf(ctx, token) },
    ),
  );
  const byUser = groupBy(owned, ({ userId }) => userId);
  return members.map((member) => ({
    ...member,
    pushTokens: (byUser.get(member.userId) ?? []).map(({ token }) => token),
  }));
}

/** Read afresh for every attempt, since who may see what is decided when sending. */
export async function readAudience(ctx, { alertIds }) {
  const [organization, members, alerts] = await Promise.all([
    ctx.org.doc.get(),
    readMembers(ctx),
    readAlerts(ctx, alertIds),
  ]);
  return { organization: organization.data(), members: organization.exists ? members : [], alerts };
}
