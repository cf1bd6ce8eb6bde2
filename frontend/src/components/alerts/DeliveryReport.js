import { countOf, formatNumber } from '@picket/core';
import { Row, Section } from '../ui';

const CHANNELS = [
  { name: 'push', label: 'Push', icon: 'phone-portrait' },
  { name: 'email', label: 'Email', icon: 'mail' },
];

const people = (count) => countOf(count, 'person', 'people');
const share = (report) => `Sent to ${formatNumber(report.reached)} of ${people(report.people)}`;

const STATES = {
  pending: { tone: 'quiet', describe: () => 'Sending…' },
  sent: {
    tone: 'good',
    describe: (report, channel) =>
      channel === 'push' && report.reached < report.people
        ? `${share(report)}. The rest have no phone with notifications on.`
        : `Sent to ${people(report.reached)}`,
  },
  retrying: {
    tone: 'warn',
    describe: (report) => `${share(report)}. Still trying ${people(report.missed)}.`,
  },
  failed: {
    tone: 'bad',
    describe: (report) => `${share(report)}. Gave up on ${people(report.missed)} after 24 hours.`,
  },
  nobody: { tone: 'warn', describe: () => 'Not sent: nobody who sees this has notifications on' },
  off: { tone: 'quiet', describe: () => 'Switched off for this site' },
  not_configured: { tone: 'warn', describe: () => "Not sent: it isn't set up on your Picket server" },
};

/** How an alert's notices went, for admins and managers. */
export default function DeliveryReport({ title, delivery }) {
  return (
    <Section title={title}>
      {CHANNELS.map(({ name, ...row }) => {
        const { tone, describe } = STATES[delivery[name].state];
        return <Row key={name} {...row} tone={tone} detail={describe(delivery[name], name)} />;
      })}
    </Section>
  );
}
