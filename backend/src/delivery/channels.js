import { alertMail } from './wording/alertMail.js';
import { alertPush } from './wording/alertPush.js';

/**
 * A channel words a notice and sends parcels, each `{ key, address, content }`. As soon as it knows how one
 * went it calls `report(parcel, { outcome, reason })`, with the outcome 'sent', 'failed' or 'dead'.
 */
const push = {
  name: 'push',
  sentField: 'pushSent',
  senderIn: (senders) => senders.push,
  carries: () => true,
  addressesOf: (member) => member.pushTokens,
  word: alertPush,
  async send(sender, parcels, { report }) {
    const results = await sender.send(
      parcels.map(({ address, content }) => ({ ...content, token: address })),
    );
    parcels.forEach((parcel, index) => report(parcel, results[index]));
  },
};

const email = {
  name: 'email',
  sentField: 'emailSent',
  senderIn: (senders) => senders.mail,
  carries: (alert) => alert.mailed,
  addressesOf: (member) => [member.email],
  word: alertMail,
  async send(sender, parcels, { report, signal }) {
    const sendOne = (parcel) =>
      sender.send({ ...parcel.content, to: parcel.address, id: parcel.key }, { signal }).then(
        () => report(parcel, { outcome: 'sent' }),
        // A mail server's own words quote the address, so only its codes are kept for the log.
        ({ name, code, responseCode }) =>
          report(parcel, { outcome: 'failed', reason: [name, code, responseCode].filter(Boolean).join(' ') }),
      );
    await Promise.all(parcels.map(sendOne));
  },
};

export const CHANNELS = [push, email];
