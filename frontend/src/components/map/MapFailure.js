import { Banner } from '../ui';

export default function MapFailure({ map, message, style }) {
  return (
    <Banner
      tone="warn"
      icon="map"
      title={map.available ? "Couldn't load the map" : 'This app was built without a map'}
      message={message}
      action={map.available ? { label: 'Try again', onPress: map.retry } : undefined}
      style={style}
    />
  );
}
