import { organizationDeletionSchema, passwordCheckSchema } from '@picket/core';
import { use } from 'react';
import { deleteOrganization } from '../../api/organization';
import { PASSWORD_FIELD, thenFocus } from '../../components/auth/fieldKinds';
import { Banner, FormField, Page, SaveBar, Stack } from '../../components/ui';
import { useAnnounce } from '../../context/FeedbackContext';
import { SessionContext, useOrganization } from '../../context/SessionContext';
import { useSaveForm } from '../../hooks/useSaveForm';
import { DELETE_FAILED } from '../../utils/failures';

const schema = organizationDeletionSchema.extend(passwordCheckSchema.shape);

function untilMembershipEnds(session, work) {
  let stopWatching;
  const ended = new Promise((resolve) => {
    stopWatching = session.subscribe(({ phase }) => phase === 'noMembership' && resolve());
  });
  return Promise.race([work, ended]).finally(stopWatching);
}

export default function DeleteOrganizationScreen({ navigation }) {
  const { name } = useOrganization();
  const session = use(SessionContext);
  const announce = useAnnounce();
  const form = useSaveForm({
    schema,
    defaults: { name: '', password: '' },
    // Members go first and the rest can take minutes, which the server finishes alone.
    async save(firebase, proof) {
      await untilMembershipEnds(session, deleteOrganization(firebase, proof));
      await session.getState().signOut();
      announce(`“${name}” deleted`);
    },
    failureMessage: DELETE_FAILED,
  });
  return (
    <Page
      scroll
      title="Delete organization"
      onBack={navigation.goBack}
      footer={<SaveBar form={form} kind="destructive" icon="trash" label="Delete everything" />}
    >
      <Banner
        tone="bad"
        icon="warning"
        title="This cannot be undone"
        message="It deletes every asset, site, sighting and alert, and every member's account, yours included. Export what you want to keep first."
      />
      <Stack gap="lg">
        <FormField
          form={form}
          name="name"
          label="Type the organization's name"
          hint={`It is “${name}”.`}
          autoCorrect={false}
          autoComplete="off"
          {...thenFocus(form, 'password')}
        />
        <FormField form={form} {...PASSWORD_FIELD} label="Your password" />
      </Stack>
    </Page>
  );
}
