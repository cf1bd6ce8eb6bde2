import { createGatewaySender } from './gateway.js';
import { createSmtpSender } from './smtp.js';

/** `{ mail, push }`. A channel that the settings leave out is null. */
export function createSenders({ mail, push }) {
  return { mail: mail && createSmtpSender(mail), push: push && createGatewaySender(push) };
}
