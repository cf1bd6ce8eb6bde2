import { BAD_JOIN_CODE, formatJoinCode, JOINING_STEPS, joinCodeState, ROLE_NAMES } from '@picket/core';
import { renderMail } from '../delivery/wording/mailLayout.js';
import { timeWords } from '../delivery/wording/times.js';
import { blocked } from '../errors.js';
import { joinCodeFrom, requireJoinCode } from './joinCodes.js';

function invitation({ member, now }, organization, { code, role, expiresAt }) {
  return renderMail({
    subject: `Join ${organization.name} on Picket`,
    organizationName: organization.name,
    heading: `${member.name} invites you to Picket`,
    intro: `Picket tells ${organization.name} when equipment leaves a site or returns. ${JOINING_STEPS}`,
    code: formatJoinCode(code),
    facts: [
      { label: 'Your role', value: ROLE_NAMES[role] },
      { label: 'Works until', value: timeWords(organization.timeZone, now).full(expiresAt) },
    ],
    footer: 'If you did not expect this invitation, you can ignore it.',
  });
}

/** Mails a code to each address on its own, and gives those that the mail server did not take. */
export async function mailJoinCode(ctx, { code, addresses }) {
  const { org, senders, now, log } = ctx;
  const joinCode = joinCodeFrom(await requireJoinCode(org, code));
  if (joinCodeState(joinCode, now) !== 'open') throw blocked(BAD_JOIN_CODE);
  if (!senders.mail) throw blocked('Email is not set up on this server. Copy or share the code instead');

  const mail = invitation(ctx, (await org.doc.get()).data(), joinCode);
  const results = await Promise.allSettled(addresses.map((to) => senders.mail.send({ ...mail, to })));
  const reasons = results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason.code);
  if (reasons.length > 0) log.warn('Some invitations were not sent', { orgId: org.id, reasons });
  return { unsent: addresses.filter((_, index) => results[index].status === 'rejected') };
}
