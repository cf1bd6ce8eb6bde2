import { canSee } from './visibility.js';

/** A Map from each tag's id to how many of the records carry it. */
export function countByTag(records) {
  const counts = new Map();
  for (const { tagIds } of records) {
    for (const tagId of tagIds) counts.set(tagId, (counts.get(tagId) ?? 0) + 1);
  }
  return counts;
}

/** What deleting a tag would do: the assets it leaves, those left with none, and who loses sight of how many. */
export function tagDeletionImpact(tagId, assets, members) {
  const carriesTag = ({ tagIds }) => tagIds.includes(tagId);
  const stripped = assets
    .filter(carriesTag)
    .map(({ tagIds }) => ({ tagIds: tagIds.filter((id) => id !== tagId) }));
  const losses = members.filter(carriesTag).map((member) => ({
    name: member.name,
    assetCount: stripped.filter((asset) => !canSee(member, asset)).length,
  }));
  return {
    assetCount: stripped.length,
    untaggedCount: stripped.filter(({ tagIds }) => tagIds.length === 0).length,
    losses: losses
      .filter(({ assetCount }) => assetCount > 0)
      .sort((a, b) => b.assetCount - a.assetCount || a.name.localeCompare(b.name)),
  };
}
