import { z } from 'zod';
import { startSession } from '../../api/session';
import { Banner, FormField, Mark, Page, SaveBar, Stack, Words } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useSaveForm } from '../../hooks/useSaveForm';

const schema = z.object({
  email: z.string().trim().pipe(z.email('Enter a valid email address')),
  password: z.string().min(1, 'Enter your password'),
});

export default function SignInScreen() {
  const revoked = useSession((session) => session.revoked);
  const form = useSaveForm({
    schema,
    defaults: { email: '', password: '' },
    save: startSession,
    failureMessage: "Couldn't sign in. Check your connection and try again.",
  });
  return (
    <Page scroll>
      <Stack grow gap="lg" justify="center">
        <Stack align="center" gap="sm">
          <Mark size={72} />
          <Words role="heading" variant="hero">
            Picket
          </Words>
        </Stack>
        {revoked && (
          <Banner
            tone="warn"
            title="Device signed out"
            message="An administrator signed this phone out. Sign in to use it again."
          />
        )}
        <FormField
          form={form}
          name="email"
          label="Email"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
        />
        <FormField
          form={form}
          name="password"
          label="Password"
          secret
          autoComplete="current-password"
          onSubmitEditing={form.submit}
        />
        <SaveBar form={form} label="Sign in" size="large" />
      </Stack>
    </Page>
  );
}
