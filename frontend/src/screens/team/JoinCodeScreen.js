import { formatJoinCode, formatNumber, joinCodeState, ROLE_NAMES, seesNothing } from '@picket/core';
import { StyleSheet } from 'react-native';
import TagChips from '../../components/tags/TagChips';
import JoinCodeActions from '../../components/team/JoinCodeActions';
import JoinCodePill from '../../components/team/JoinCodePill';
import Monogram from '../../components/team/Monogram';
import {
  Banner,
  FactStrip,
  LoadingCards,
  Page,
  Panel,
  Row,
  Section,
  Stack,
  WhenLoaded,
  Words,
} from '../../components/ui';
import { NO_TAGS_WARNING } from '../../constants/roles';
import { useJoinCodes, useMembers } from '../../hooks/team/useTeam';
import { useNow } from '../../hooks/useNow';
import { space } from '../../theme';
import { dayName, elapsedSince } from '../../utils/times';

export default function JoinCodeScreen({ navigation, route }) {
  const now = useNow();
  const joinCodes = useJoinCodes();
  const joinCode = joinCodes.items.find(({ code }) => code === route.params.code);
  const joiners = useMembers().items.filter(({ joinedWith }) => joinedWith === route.params.code);
  const frame = { title: 'Join code', onBack: navigation.goBack };

  // A code made a moment ago may not have reached the listener yet.
  if (!joinCode) {
    return (
      <Page {...frame}>
        <WhenLoaded what="this code" sources={[joinCodes]}>
          <LoadingCards count={3} />
        </WhenLoaded>
      </Page>
    );
  }

  const { code, role, tagIds, uses, maxUses, expiresAt } = joinCode;
  const state = joinCodeState(joinCode, now);
  const facts = [
    { label: 'Role', value: ROLE_NAMES[role] },
    { label: 'Used', value: `${formatNumber(uses)} of ${formatNumber(maxUses)}` },
    { label: expiresAt > now ? 'Expires' : 'Expired', value: dayName(expiresAt, now) },
  ];
  const joined = joiners.length > 0 && (
    <Section title="Joined with this code">
      {joiners.map(({ userId, name, joinedAt }) => (
        <Row
          key={userId}
          leading={<Monogram name={name} />}
          label={name}
          detail={`Joined ${elapsedSince(joinedAt, now)}`}
          onPress={() => navigation.navigate('MemberEdit', { userId })}
        />
      ))}
    </Section>
  );
  return (
    <Page scroll {...frame}>
      <Stack>
        <Panel style={styles.ticket}>
          <JoinCodePill state={state} />
          <Words
            selectable
            adjustsFontSizeToFit
            numberOfLines={1}
            variant="display"
            tone={state === 'open' ? undefined : 'muted'}
            style={styles.code}
          >
            {formatJoinCode(code)}
          </Words>
          <Words variant="small" tone="muted" center>
            {state === 'open'
              ? 'They open Picket, choose “Join with code” and enter this.'
              : 'Nobody can join with this code any more.'}
          </Words>
          <TagChips tagIds={tagIds} style={styles.tags} />
        </Panel>
        <FactStrip facts={facts} />
        {state === 'open' && seesNothing(joinCode) && <Banner {...NO_TAGS_WARNING} />}
      </Stack>
      {state === 'open' ? <JoinCodeActions code={code}>{joined}</JoinCodeActions> : joined}
    </Page>
  );
}

const styles = StyleSheet.create({
  ticket: { alignItems: 'center', gap: space.md, paddingVertical: space.xl, paddingHorizontal: space.md },
  code: { letterSpacing: 2 },
  tags: { justifyContent: 'center', alignSelf: 'stretch' },
});
