import { countOf } from '@picket/core';
import { deleteAssets, markMissing } from '../../api/assets';
import { useAnnounce } from '../../context/FeedbackContext';
import { useLatestAssets } from '../../context/OrgDataContext';
import { DELETE_FAILED } from '../../utils/failures';
import { useAction, useConfirmedAction } from '../useAction';

const idsOf = (assets) => assets.map(({ id }) => id);
const naming = (assets) => (assets.length === 1 ? `“${assets[0].name}”` : countOf(assets.length, 'asset'));

const deletionQuestion = (assets) => ({
  title: `Delete ${naming(assets)}?`,
  message:
    assets.length === 1
      ? 'Its history goes too, and its beacon is unlinked. This cannot be undone.'
      : 'Their history goes too, and their beacons are unlinked. This cannot be undone.',
  confirmLabel: 'Delete',
  destructive: true,
});

/** `run(assets)` asks, then deletes them. */
export function useDeleteAssets(onDeleted) {
  const latestAssets = useLatestAssets();
  const announce = useAnnounce();
  return useConfirmedAction(
    deletionQuestion,
    async (firebase, assets) => {
      await deleteAssets(firebase, idsOf(assets)).catch((error) => {
        // When the live list has already lost them, only the answer went astray.
        if (error.refused || assets.some(({ id }) => latestAssets().byId.has(id))) throw error;
      });
      announce(`${naming(assets)} deleted`);
      onDeleted();
    },
    DELETE_FAILED,
  );
}

/** `run(assets, missing)` marks them missing, or takes the mark off. */
export function useMarkMissing(onMarked) {
  const announce = useAnnounce();
  return useAction(async (firebase, assets, missing) => {
    await markMissing(firebase, idsOf(assets), missing);
    announce(`${naming(assets)} marked ${missing ? 'missing' : 'found'}`);
    onMarked?.();
  });
}
