import { beaconFields, beaconKeyOf, indexByBeacon, NO_BEACON } from '@picket/core';
import { useMemo, useState } from 'react';
import { saveAsset } from '../../api/assets';
import { useAssets } from '../../context/OrgDataContext';
import { useAdapters } from '../../context/RuntimeContext';
import { useAction } from '../useAction';

/**
 * Steps through the assets that have no beacon, in name order and round again to those that were skipped.
 * `asset` is the one in hand, and `links` are those made so far, each `{ asset, beacon }`.
 */
export function useBeaconLinking(firstAssetId) {
  const { haptics } = useAdapters();
  const { items: stored, byId } = useAssets();
  const [cursorId, setCursorId] = useState(firstAssetId);
  const [links, setLinks] = useState([]);
  // The server's answer to a save can come before the listener's, and counts until that one agrees.
  const [saved, setSaved] = useState([]);
  const unconfirmed = saved.filter(
    (edit) => byId.has(edit.id) && beaconKeyOf(byId.get(edit.id)) !== beaconKeyOf(edit),
  );
  if (unconfirmed.length < saved.length) setSaved(unconfirmed);

  const { waiting, asset, assetsByBeacon } = useMemo(() => {
    const edits = new Map(saved.map((edit) => [edit.id, edit]));
    const assets = stored.map((each) => (edits.has(each.id) ? { ...each, ...edits.get(each.id) } : each));
    const cursor = assets.findIndex(({ id }) => id === cursorId);
    const unlinked = assets.filter(({ beaconUuid }) => !beaconUuid);
    return {
      waiting: unlinked,
      asset: assets.find(({ beaconUuid }, index) => index >= cursor && !beaconUuid) ?? unlinked[0],
      assetsByBeacon: indexByBeacon(assets),
    };
  }, [cursorId, saved, stored]);

  // Pinned, so that an asset which arrives earlier in the list cannot slip under the user's thumb.
  if (asset && asset.id !== cursorId) setCursorId(asset.id);

  async function save(firebase, edit) {
    await saveAsset(firebase, edit);
    setSaved((earlier) => [...earlier.filter(({ id }) => id !== edit.id), edit]);
  }

  const link = useAction(async (firebase, beacon) => {
    await save(firebase, { id: asset.id, ...beaconFields(beacon), onlyIfUnlinked: true });
    haptics.success();
    setLinks((earlier) => [...earlier, { asset, beacon }]);
  });

  const undo = useAction(async (firebase, made) => {
    await save(firebase, { id: made.asset.id, ...NO_BEACON });
    setLinks((earlier) => earlier.filter((each) => each !== made));
    setCursorId(made.asset.id);
  });

  const skip = () => setCursorId(waiting[(waiting.indexOf(asset) + 1) % waiting.length].id);
  return {
    asset,
    waiting,
    total: stored.length,
    assetsByBeacon,
    links,
    link,
    undo,
    skip,
    choose: setCursorId,
  };
}
