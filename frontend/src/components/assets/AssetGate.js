import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAssets } from '../../context/OrgDataContext';
import { Gone, LoadFailure, LoadingCards, Page } from '../ui';

function Absence({ onBack }) {
  const { syncing, offline, error, retry } = useAssets();
  if (syncing) return <LoadingCards count={3} />;
  if (offline) return <LoadFailure what="this asset" error={error} onRetry={retry} />;
  return (
    <Gone
      icon="cube"
      title="No longer in your list"
      message="This asset was deleted, or no longer shares a tag with you."
      onBack={onBack}
    />
  );
}

/**
 * Calls `children` with the live asset, or shows a page that says why there is none.
 * With `keep`, an asset that goes away stays on screen as it last was.
 */
export default function AssetGate({ assetId, title, keep, children }) {
  const { goBack } = useNavigation();
  const live = useAssets(({ byId }) => byId.get(assetId));
  const [last, setLast] = useState(live);
  if (live && live !== last) setLast(live);

  const asset = live ?? (keep && last);
  if (asset) return children(asset);
  return (
    <Page title={title} onBack={goBack}>
      <Absence onBack={goBack} />
    </Page>
  );
}
