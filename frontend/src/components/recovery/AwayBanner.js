import { useIsAwayFrom } from '../../hooks/recovery/useIsAwayFrom';
import { Banner } from '../ui';

/** A roll call taken somewhere else would find nothing and call everything missing. */
export default function AwayBanner({ site }) {
  if (!useIsAwayFrom(site)) return null;
  return (
    <Banner
      tone="warn"
      icon="navigate"
      title={`You are not at ${site.name}`}
      message="A roll call hears only what is near this phone."
    />
  );
}
