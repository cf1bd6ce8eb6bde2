import { DELETION_DELAY_MS, NEEDS_AN_ADMIN } from '@picket/core';
import { useNavigation } from '@react-navigation/native';
import { cancelDeletion, requestDeletion } from '../../api/account';
import { useMember } from '../../context/SessionContext';
import { useDeletionRequest } from '../../hooks/settings/useDeletionRequest';
import { useAction, useConfirmedAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { dayAndTime } from '../../utils/times';
import { ActionButton, Banner, FactStrip, Page, Row, Section, WhenLoaded, Words } from '../ui';

const QUESTION = {
  title: 'Delete your data?',
  message: 'You have 24 hours to change your mind. After that it cannot be undone.',
  confirmLabel: 'Request deletion',
  destructive: true,
};

/** What deletion does, and where the request stands. `sources` are what `isLastAdmin` rests on. */
export default function DeletionRequestPage({ isLastAdmin = false, sources = [] }) {
  const navigation = useNavigation();
  const member = useMember();
  const now = useNow();
  const deletion = useDeletionRequest();
  const request = useConfirmedAction(() => QUESTION, requestDeletion);
  const cancel = useAction(cancelDeletion);
  const pending = deletion.record;
  const needed = [deletion, ...sources];

  const button = pending ? (
    <ActionButton label="Keep my account" busy={cancel.busy} onPress={() => cancel.run(member)} />
  ) : (
    <ActionButton
      kind="destructive"
      icon="trash"
      label="Delete my data"
      disabled={isLastAdmin}
      busy={request.busy}
      onPress={() => request.run(member)}
    />
  );

  return (
    <Page
      scroll
      title="Data deletion"
      onBack={navigation.goBack}
      footer={needed.every(({ phase }) => phase === 'ready') && button}
    >
      <WhenLoaded what="your request" sources={needed}>
        {isLastAdmin && (
          <Banner
            tone="warn"
            title={NEEDS_AN_ADMIN}
            message="Make someone else an admin first, or delete the whole organization."
            action={{ label: 'Open Team', onPress: () => navigation.navigate('Team') }}
          />
        )}
        {pending ? (
          <FactStrip
            facts={[
              { label: 'Your request', value: isLastAdmin ? 'On hold' : 'Pending', tone: 'warn' },
              { label: 'Deleted after', value: dayAndTime(pending.requestedAt + DELETION_DELAY_MS, now) },
            ]}
          />
        ) : (
          <Words tone="soft">
            Picket deletes your data about a day after you ask. Until then you can take the request back.
          </Words>
        )}
        <Section title="What is deleted">
          <Row icon="person" tone="bad" label="Your account" detail="Name, email, password, role and tags." />
          <Row icon="phone-portrait" tone="bad" label="Your phones" detail="Their records and push tokens." />
          <Row
            icon="create"
            tone="bad"
            label="Your name on records"
            detail="It comes off the alerts that you acknowledged and the assets that you added."
          />
        </Section>
        <Section title="What stays">
          <Row
            icon="radio"
            tone="quiet"
            label="Sightings of assets"
            detail="Where and when they were heard, with no link to you or your phone."
          />
        </Section>
      </WhenLoaded>
    </Page>
  );
}
