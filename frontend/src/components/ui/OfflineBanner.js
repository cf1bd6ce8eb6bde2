import Banner from './Banner';

export default function OfflineBanner({ detail = 'this may be out of date', style }) {
  return <Banner tone="warn" icon="cloud-offline" title={`Offline – ${detail}`} style={style} />;
}
