import { DAY_MS, storyOf } from '@picket/core';
import { ALERT_LOOKS } from '../../constants/alerts';
import { useNow } from '../../hooks/useNow';
import { dayAndTime, elapsedSince } from '../../utils/times';
import { IconDisc, Stack, Words } from '../ui';

const LONG_HEADLINE = 60;

const whenOf = (at, now) =>
  now - at < DAY_MS ? `${dayAndTime(at, now)} · ${elapsedSince(at, now)}` : dayAndTime(at, now);

/** What happened, in the words of its push. */
export default function AlertHero({ alerts }) {
  const { kind, headline } = storyOf(alerts);
  const at = Math.max(...alerts.map(({ createdAt }) => createdAt));
  const when = useNow((now) => whenOf(at, now));
  return (
    <Stack row align="flex-start">
      <IconDisc {...ALERT_LOOKS[kind]} size={52} />
      <Stack grow gap="xs">
        <Words role="heading" aria-level={2} variant={headline.length > LONG_HEADLINE ? 'heading' : 'title'}>
          {headline}
        </Words>
        <Words variant="small" tone="muted">
          {when}
        </Words>
      </Stack>
    </Stack>
  );
}
