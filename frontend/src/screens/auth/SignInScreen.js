import { signInSchema } from '@picket/core';
import { startSession } from '../../api/session';
import { EMAIL_FIELD, PASSWORD_FIELD, thenFocus, thenSubmit } from '../../components/auth/fieldKinds';
import WelcomePage from '../../components/auth/WelcomePage';
import { ActionButton, Banner, FormField, SaveBar, Stack } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useSaveForm } from '../../hooks/useSaveForm';

export default function SignInScreen({ navigation }) {
  const revoked = useSession((session) => session.revoked);
  const form = useSaveForm({
    schema: signInSchema,
    defaults: { email: '', password: '' },
    save: startSession,
    failureMessage: "Couldn't sign in. Check your connection and try again.",
  });
  const open = (screen) => navigation.navigate(screen, { email: form.getValues('email') });
  return (
    <WelcomePage title="Picket" message="Know the moment equipment leaves your site.">
      {revoked && (
        <Banner
          tone="warn"
          title="Device signed out"
          message="An administrator signed this phone out. Sign in to use it again."
        />
      )}
      <FormField form={form} {...EMAIL_FIELD} {...thenFocus(form, 'password')} />
      <FormField form={form} {...PASSWORD_FIELD} {...thenSubmit(form)} />
      <Stack gap="sm">
        <SaveBar form={form} label="Sign in" />
        <ActionButton
          kind="outlined"
          icon="key-outline"
          label="Join with code"
          onPress={() => open('Join')}
        />
        <ActionButton kind="plain" label="Forgot password" onPress={() => open('ForgotPassword')} />
      </Stack>
    </WelcomePage>
  );
}
