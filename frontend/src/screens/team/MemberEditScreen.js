import { memberSchema, sameTags } from '@picket/core';
import { useState } from 'react';
import { updateMember } from '../../api/team';
import AccessFields from '../../components/team/AccessFields';
import DemotionWarning from '../../components/team/DemotionWarning';
import PersonPanel from '../../components/team/PersonPanel';
import { ActionButton, Gone, Page, SaveBar, WhenLoaded } from '../../components/ui';
import { useMemberRemoval } from '../../hooks/team/useMemberRemoval';
import { useMembers } from '../../hooks/team/useTeam';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useNow } from '../../hooks/useNow';
import { useSaveForm } from '../../hooks/useSaveForm';
import { elapsedSince } from '../../utils/times';

/** Only what this admin changed, so that a form left open does not undo another admin's change. */
const changesTo = (opened, { userId, role, tagIds }) => ({
  userId,
  role: role === opened.role ? undefined : role,
  tagIds: sameTags(tagIds, opened.tagIds) ? undefined : tagIds,
});

function MemberForm({ member, onDone }) {
  const joined = useNow((now) => elapsedSince(member.joinedAt, now));
  const [opened] = useState({ userId: member.userId, role: member.role, tagIds: member.tagIds });
  const form = useSaveForm({
    schema: memberSchema,
    defaults: opened,
    save: (firebase, values) => updateMember(firebase, changesTo(opened, values)),
    savedMessage: () => 'Access saved',
    onSaved: onDone,
  });
  const removal = useMemberRemoval(member, onDone);
  useLeaveGuard(form.unsaved && !removal.busy);
  return (
    <Page scroll title="Member" onBack={onDone} footer={<SaveBar form={form} />}>
      <PersonPanel member={member} caption={`Joined ${joined}`} />
      <AccessFields form={form} />
      <DemotionWarning form={form} member={member} codes={removal.codes} />
      <ActionButton
        kind="destructive"
        icon="person-remove"
        label={removal.label}
        busy={removal.busy}
        onPress={removal.run}
      />
    </Page>
  );
}

export default function MemberEditScreen({ navigation, route }) {
  const members = useMembers();
  const member = members.items.find(({ userId }) => userId === route.params.userId);
  // A removal can be answered after the user has gone back by themselves.
  const leave = () => navigation.isFocused() && navigation.goBack();
  if (member) return <MemberForm member={member} onDone={leave} />;
  return (
    <Page title="Member" onBack={navigation.goBack}>
      <WhenLoaded what="this member" sources={[members]}>
        <Gone icon="person-remove" title="No longer on the team" onBack={navigation.goBack} />
      </WhenLoaded>
    </Page>
  );
}
