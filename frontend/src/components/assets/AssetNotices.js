import { useNavigation } from '@react-navigation/native';
import { useHasRole } from '../../context/SessionContext';
import { useWhereabouts } from '../../hooks/assets/useWhereabouts';
import { useNow } from '../../hooks/useNow';
import { elapsedSince } from '../../utils/times';
import { Banner } from '../ui';

function silenceNotice({ silence, site }, now) {
  if (silence === 'unheard') {
    return {
      tone: 'warn',
      icon: 'volume-mute',
      title: 'Others were heard, not this one',
      message: `A phone heard other assets at ${site.name} ${elapsedSince(site.lastReportAt, now)}. This one may be out of range, gone, or have a flat battery.`,
    };
  }
  return {
    tone: 'quiet',
    icon: 'moon',
    title: 'Nobody has scanned there since',
    message: `No phone has reported from ${site.name} since this was last seen, so it may well still be there.`,
  };
}

/** What the status alone does not say: that an asset is missing, or why it is Unknown. */
export default function AssetNotices({ asset }) {
  const { navigate } = useNavigation();
  const canManage = useHasRole('manager');
  const whereabouts = useWhereabouts(asset);
  const now = useNow();
  const linkBeacon = {
    label: 'Link a beacon',
    onPress: () => navigate('LinkBeacons', { assetId: asset.id }),
  };

  return (
    <>
      {asset.missingSince != null && (
        <Banner
          tone="bad"
          icon="flag"
          title={`Marked missing ${elapsedSince(asset.missingSince, now)}`}
          message={asset.beaconUuid && 'When any phone hears it, everyone who can see it is told where.'}
        />
      )}
      {!asset.beaconUuid && (
        <Banner
          icon="unlink"
          title="No beacon yet"
          message="Phones can't follow it without one."
          action={canManage && linkBeacon}
        />
      )}
      {asset.beaconUuid && asset.lastSeenAt == null && (
        <Banner
          icon="radio"
          title="Not seen yet"
          message="Switch its beacon on and bring a scanning phone near it."
        />
      )}
      {whereabouts.silence && <Banner {...silenceNotice(whereabouts, now)} />}
    </>
  );
}
