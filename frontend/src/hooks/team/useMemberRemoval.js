import { formatJoinCode, openCodesKnownTo } from '@picket/core';
import { removeMember } from '../../api/team';
import { useAnnounce } from '../../context/FeedbackContext';
import { useMember } from '../../context/SessionContext';
import { useConfirmedAction } from '../useAction';
import { useNow } from '../useNow';
import { useJoinCodes } from './useTeam';

function describeRemoval(isYou, codes) {
  const who = isYou
    ? 'You lose access and alerts at once, and your'
    : 'They lose access and alerts at once, and their';
  const list = codes.map(({ code }) => formatJoinCode(code)).join(', ');
  const revoked = ` ${list} would let ${isYou ? 'you' : 'them'} back in, so ${codes.length === 1 ? 'that code is' : 'those codes are'} revoked too.`;
  return `${who} phones stop scanning.${codes.length > 0 ? revoked : ''}`;
}

const removalQuestion = ({ name }, isYou, codes) => ({
  title: isYou ? 'Leave the team?' : `Remove ${name}?`,
  message: describeRemoval(isYou, codes),
  confirmLabel: isYou ? 'Leave' : 'Remove',
  destructive: true,
});

/** `run()` says what removing a member does, and removes them on a yes. */
export function useMemberRemoval(member, onRemoved) {
  const isYou = useMember().userId === member.userId;
  const joinCodes = useJoinCodes();
  const codes = openCodesKnownTo(member, joinCodes.items, useNow());
  const announce = useAnnounce();
  const removal = useConfirmedAction(
    () => removalQuestion(member, isYou, codes),
    async (firebase) => {
      await removeMember(firebase, member.userId);
      announce(isYou ? 'You left the team' : `${member.name} removed`);
      if (!isYou) onRemoved();
    },
    "Couldn't remove, retry",
  );

  return { ...removal, codes, label: isYou ? 'Leave the team' : 'Remove from team' };
}
