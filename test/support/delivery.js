import '../../dev/localEnvironment.js';
import { schedules } from '../../backend/src/schedules/index.js';
import { isolatedBackend } from './backends.js';
import { createCompany } from './company.js';
import { dataOf } from './database.js';
import { startSenders } from './senders.js';

/** 11 January, 21:30 in Chicago. */
export const EVENING = Date.UTC(2027, 0, 12, 3, 30);

/** A company with its own mail server, gateway and clock. Everyone has a phone, and `staff` has the tag 'tools'. */
export async function startDeliveryRig({ without } = {}) {
  const { mailServer, gateway, services, close } = await startSenders();
  const backend = isolatedBackend({
    ...services,
    senders: { ...services.senders, ...(without && { [without]: null }) },
  });
  backend.now = EVENING;
  const company = await createCompany(backend);

  async function withPhone(member, platform) {
    const token = `${platform}:push-token-${member.userId}-of-a-phone`;
    const ref = company.org.members.doc(member.userId);
    await ref.update({ pushTokens: [token] });
    return { ...member, token, ref };
  }

  return {
    ...company,
    mailServer,
    gateway,
    close,
    admin: await withPhone(company.admin, 'ios'),
    manager: await withPhone(await company.addMember({ role: 'manager' }), 'android'),
    staff: await withPhone(await company.addMember({ tagIds: ['tools'] }), 'android'),
    mailsTo: ({ email }) => mailServer.mails.filter(({ to }) => to === email),
    pushesTo: ({ token }) => gateway.pushes.filter((push) => push.token === token),
    alert: (id) => dataOf(company.org.alerts.doc(id)),
    outbox: async () => (await company.org.outbox.get()).docs,
    /** Lets some time pass, and runs the schedule. */
    deliver(afterMs = 0) {
      backend.now += afterMs;
      return schedules.retryDeliveries.run(backend.context());
    },
  };
}
