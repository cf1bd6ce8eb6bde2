import { countOf, organizationDeletionSchema, passwordCheckSchema } from '@picket/core';
import { deleteOrganization } from '../../api/organization';
import { PASSWORD_FIELD, thenFocus } from '../../components/auth/fieldKinds';
import { Banner, FormField, Page, SaveBar, Stack } from '../../components/ui';
import { useAnnounce } from '../../context/FeedbackContext';
import { useAssets, useSites } from '../../context/OrgDataContext';
import { useOrganization, useSession } from '../../context/SessionContext';
import { useSaveForm } from '../../hooks/useSaveForm';

const schema = organizationDeletionSchema.extend(passwordCheckSchema.shape);

export default function DeleteOrganizationScreen({ navigation }) {
  const { name } = useOrganization();
  const assets = countOf(useAssets().items.length, 'asset');
  const sites = countOf(useSites().items.length, 'site');
  const signOut = useSession((session) => session.signOut);
  const announce = useAnnounce();
  const form = useSaveForm({
    schema,
    defaults: { name: '', password: '' },
    // This screen goes with the membership, before the answer comes, so nothing is left for onSaved.
    async save(firebase, proof) {
      await deleteOrganization(firebase, proof);
      await signOut();
      announce(`${name} is deleted`);
    },
    failureMessage: "Couldn't delete, retry",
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
        message={`It deletes ${assets}, ${sites}, all sightings and alerts, and every member's account, yours included. Export what you want to keep first.`}
      />
      <Stack gap="lg">
        <FormField
          form={form}
          name="name"
          label="Type the organization's name"
          hint={name}
          autoCorrect={false}
          autoComplete="off"
          {...thenFocus(form, 'password')}
        />
        <FormField form={form} {...PASSWORD_FIELD} label="Your password" />
      </Stack>
    </Page>
  );
}
