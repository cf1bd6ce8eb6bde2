import {
  EMAIL_FIELD,
  JOIN_CODE_FIELD,
  NAME_FIELD,
  NEW_PASSWORD_FIELD,
  thenFocus,
  thenSubmit,
} from '../../components/auth/fieldKinds';
import { FormField, Page, SaveBar, Stack, Words } from '../../components/ui';
import { useJoinForm } from '../../hooks/auth/useJoinForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';

export default function JoinScreen({ navigation, route }) {
  const form = useJoinForm(route.params.email);
  useLeaveGuard(form.unsaved, {
    title: 'Leave without joining?',
    message: 'What you typed here will be cleared.',
    confirmLabel: 'Leave',
  });
  return (
    <Page
      scroll
      title="Join with code"
      onBack={navigation.goBack}
      footer={<SaveBar form={form} label="Join" />}
    >
      <Words tone="soft">Enter the code from your administrator, and choose how you will sign in.</Words>
      <Stack gap="lg">
        <FormField form={form} {...JOIN_CODE_FIELD} {...thenFocus(form, 'name')} />
        <FormField form={form} {...NAME_FIELD} {...thenFocus(form, 'email')} />
        <FormField
          form={form}
          {...EMAIL_FIELD}
          hint="Email alerts come here too."
          {...thenFocus(form, 'password')}
        />
        <FormField form={form} {...NEW_PASSWORD_FIELD} {...thenSubmit(form)} />
      </Stack>
    </Page>
  );
}
