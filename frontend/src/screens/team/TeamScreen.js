import { countOf } from '@picket/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import JoinCodeList from '../../components/team/JoinCodeList';
import MemberList from '../../components/team/MemberList';
import { ActionButton, OfflineBanner, Page, Segments, Stack, WhenLoaded } from '../../components/ui';
import { useJoinCodes, useMembers } from '../../hooks/team/useTeam';
import { space } from '../../theme';

const VIEWS = [
  { value: 'members', label: 'Members', icon: 'people-outline' },
  { value: 'codes', label: 'Join codes', icon: 'key-outline' },
];

export default function TeamScreen({ navigation }) {
  const members = useMembers();
  const joinCodes = useJoinCodes();
  const [view, setView] = useState('members');
  const invite = () => navigation.navigate('NewJoinCode');
  return (
    <Page
      title="Team"
      subtitle={members.phase === 'ready' ? countOf(members.items.length, 'member') : undefined}
      onBack={navigation.goBack}
      actions={<ActionButton size="small" icon="person-add" label="Invite" onPress={invite} />}
    >
      <WhenLoaded what="the team" sources={[members, joinCodes]}>
        <Stack gap="sm" style={styles.head}>
          {members.offline && <OfflineBanner />}
          <Segments label="Show" options={VIEWS} value={view} onChange={setView} />
        </Stack>
        {view === 'members' ? (
          <MemberList
            members={members.items}
            onInvite={invite}
            onOpen={(userId) => navigation.navigate('MemberEdit', { userId })}
          />
        ) : (
          <JoinCodeList
            joinCodes={joinCodes.items}
            onInvite={invite}
            onOpen={(code) => navigation.navigate('JoinCode', { code })}
          />
        )}
      </WhenLoaded>
    </Page>
  );
}

const styles = StyleSheet.create({ head: { paddingHorizontal: space.lg, paddingBottom: space.xs } });
