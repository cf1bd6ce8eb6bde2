import { everyWordTest, foldText, ROLE_NAMES, ROLES } from '@picket/core';
import { useState } from 'react';
import { useTags } from '../../context/OrgDataContext';
import { useMember } from '../../context/SessionContext';
import { usePendingDeletions } from '../../hooks/team/useTeam';
import { Banner, CardList, NoMatches, SearchField } from '../ui';
import MemberCard from './MemberCard';

const byRoleThenName = (a, b) =>
  ROLES.indexOf(a.role) - ROLES.indexOf(b.role) || a.name.localeCompare(b.name);

function searchMembers(members, search, tagsById) {
  const hasEveryWord = everyWordTest(search);
  return members.filter(({ name, email, role, tagIds }) => {
    const tagNames = tagIds.map((id) => tagsById.get(id)?.name);
    return hasEveryWord(foldText([name, email, ROLE_NAMES[role], ...tagNames].join(' ')));
  });
}

export default function MemberList({ members, onOpen, onInvite }) {
  const { userId } = useMember();
  const tags = useTags();
  const requests = usePendingDeletions();
  const [search, setSearch] = useState('');
  const alone = members.length === 1;
  return (
    <CardList
      data={searchMembers(members, search, tags.byId).sort(byRoleThenName)}
      ListHeaderComponent={
        <SearchField label="Search name, role or tag" value={search} onChange={setSearch} />
      }
      ListEmptyComponent={
        <NoMatches
          what="members"
          message="Try another name, email, role or tag."
          onClear={() => setSearch('')}
        />
      }
      ListFooterComponent={
        alone ? (
          <Banner
            icon="people"
            title="Bring your team in"
            message="Every phone that joins helps watch your assets."
            action={{ label: 'Create a join code', onPress: onInvite }}
          />
        ) : null
      }
      renderItem={({ item: member }) => (
        <MemberCard
          member={member}
          isYou={member.userId === userId}
          isLeaving={requests.items.some((request) => request.userId === member.userId)}
          onPress={() => onOpen(member.userId)}
        />
      )}
    />
  );
}
