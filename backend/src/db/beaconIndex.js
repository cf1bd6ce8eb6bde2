import { createHash } from 'node:crypto';
import { groupBy } from '@picket/core';
import { FieldValue } from 'firebase-admin/firestore';
import { stageLinksChange } from './catalogVersion.js';

// A document holds about 10,000 links. The count is part of the stored format: it decides where a key is.
const SHARDS = 8;

const shardIdOf = (key) => String(createHash('sha1').update(key).digest()[0] % SHARDS);

/** A Map from every linked beacon's key to its asset's id. Pass a transaction to change links safely. */
export async function readBeaconLinks(org, transaction) {
  const shards = await (transaction ? transaction.get(org.beaconIndex) : org.beaconIndex.get());
  return new Map(shards.docs.flatMap((shard) => Object.entries(shard.get('links') ?? {})));
}

/** The id of the asset that holds a beacon. Nobody else can link it until the transaction ends. */
export async function findLinkedAssetId(transaction, org, key) {
  const shard = await transaction.get(org.beaconIndex.doc(shardIdOf(key)));
  return shard.get('links')?.[key] ?? null;
}

/** Stages `[key, assetId]` pairs, where a null id frees the beacon, with the catalog's new version. */
export function stageBeaconLinks(writer, org, changes) {
  const byShard = groupBy(changes, ([key]) => shardIdOf(key));
  for (const [shardId, pairs] of byShard) {
    const links = Object.fromEntries(pairs.map(([key, assetId]) => [key, assetId ?? FieldValue.delete()]));
    writer.set(org.beaconIndex.doc(shardId), { links }, { merge: true });
  }
  if (byShard.size > 0) stageLinksChange(writer, org);
}
