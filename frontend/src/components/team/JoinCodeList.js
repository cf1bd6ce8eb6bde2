import { formatJoinCode, formatNumber, joinCodeState, ROLE_NAMES } from '@picket/core';
import { useNow } from '../../hooks/useNow';
import { dayAndTime } from '../../utils/times';
import TagChips from '../tags/TagChips';
import { BlankSlate, CardList, Panel, ProgressBar, Stack, Words } from '../ui';
import JoinCodePill from './JoinCodePill';

function JoinCodeCard({ joinCode, now, onPress }) {
  const { code, role, tagIds, uses, maxUses, expiresAt } = joinCode;
  const state = joinCodeState(joinCode, now);
  const open = state === 'open';
  return (
    <Panel onPress={onPress}>
      <Stack gap="sm">
        <Stack row wrap justify="space-between">
          <Words variant="title" tone={open ? undefined : 'muted'}>
            {formatJoinCode(code)}
          </Words>
          <JoinCodePill state={state} />
        </Stack>
        <TagChips tagIds={tagIds} max={2} />
        {open && <ProgressBar label="Uses" done={uses} total={maxUses} />}
        <Stack row wrap gap="xs" justify="space-between">
          <Words variant="small" tone="muted">
            {`${ROLE_NAMES[role]} · ${formatNumber(uses)} of ${formatNumber(maxUses)} used`}
          </Words>
          {open && <Words variant="small" tone="muted">{`Expires ${dayAndTime(expiresAt, now)}`}</Words>}
        </Stack>
      </Stack>
    </Panel>
  );
}

export default function JoinCodeList({ joinCodes, onOpen, onInvite }) {
  const now = useNow();
  const isOpen = (joinCode) => joinCodeState(joinCode, now) === 'open';
  if (joinCodes.length === 0) {
    return (
      <BlankSlate
        icon="key"
        title="No join codes yet"
        message="A code lets people join with the role and tags that you choose."
        action={{ label: 'Create a join code', icon: 'add', onPress: onInvite }}
      />
    );
  }
  return (
    <CardList
      data={[...joinCodes].sort((a, b) => isOpen(b) - isOpen(a) || b.createdAt - a.createdAt)}
      renderItem={({ item }) => <JoinCodeCard joinCode={item} now={now} onPress={() => onOpen(item.code)} />}
    />
  );
}
