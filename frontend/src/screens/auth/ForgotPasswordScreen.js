import { passwordResetSchema } from '@picket/core';
import { useState } from 'react';
import { mailPasswordReset } from '../../api/account';
import { EMAIL_FIELD, thenSubmit } from '../../components/auth/fieldKinds';
import { ActionButton, BlankSlate, FormField, Page, SaveBar, Words } from '../../components/ui';
import { useSaveForm } from '../../hooks/useSaveForm';

export default function ForgotPasswordScreen({ navigation, route }) {
  const [sentTo, setSentTo] = useState(null);
  const form = useSaveForm({
    schema: passwordResetSchema,
    defaults: { email: route.params.email },
    save: mailPasswordReset,
    onSaved: (_, { email }) => setSentTo(email),
    failureMessage: "Couldn't send the link. Check your connection and try again.",
  });
  const frame = { title: 'Forgot password', onBack: navigation.goBack };

  if (sentTo) {
    return (
      <Page {...frame}>
        <BlankSlate
          icon="mail-unread"
          title="Check your inbox"
          message={`If ${sentTo} has an account, a link to choose a new password is on its way.`}
          action={{ label: 'Back to sign in', onPress: navigation.goBack }}
        >
          <ActionButton kind="plain" label="Use another address" onPress={() => setSentTo(null)} />
        </BlankSlate>
      </Page>
    );
  }
  return (
    <Page scroll {...frame} footer={<SaveBar form={form} label="Send link" />}>
      <Words tone="soft">We will email you a link to choose a new password.</Words>
      <FormField form={form} {...EMAIL_FIELD} {...thenSubmit(form)} />
    </Page>
  );
}
