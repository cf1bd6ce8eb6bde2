import { joinSignedInSchema } from '@picket/core';
import { useState } from 'react';
import { joinWithCode } from '../../api/team';
import DeleteAccountSheet from '../../components/auth/DeleteAccountSheet';
import { JOIN_CODE_FIELD, NAME_FIELD, thenFocus, thenSubmit } from '../../components/auth/fieldKinds';
import WelcomePage from '../../components/auth/WelcomePage';
import { ActionButton, FormField, SaveBar, Stack } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { JOIN_FAILED } from '../../hooks/auth/useJoinForm';
import { useSaveForm } from '../../hooks/useSaveForm';

export default function NoMembershipScreen({ email }) {
  const signOut = useSession((session) => session.signOut);
  const [deleting, setDeleting] = useState(false);
  const form = useSaveForm({
    schema: joinSignedInSchema,
    defaults: { code: '', name: '' },
    save: joinWithCode,
    failureMessage: JOIN_FAILED,
  });
  return (
    <WelcomePage
      icon="key"
      title="Ask your administrator for a join code"
      message={`${email} is not in an organization.`}
    >
      <FormField form={form} {...JOIN_CODE_FIELD} {...thenFocus(form, 'name')} />
      <FormField form={form} {...NAME_FIELD} {...thenSubmit(form)} />
      <SaveBar form={form} label="Join" />
      <Stack row wrap gap="xs" justify="center">
        <ActionButton kind="plain" size="small" label="Sign out" onPress={signOut} />
        <ActionButton kind="plain" size="small" label="Delete my account" onPress={() => setDeleting(true)} />
      </Stack>
      {deleting && <DeleteAccountSheet onClose={() => setDeleting(false)} />}
    </WelcomePage>
  );
}
