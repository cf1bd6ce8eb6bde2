import { passwordChangeSchema } from '@picket/core';
import { changePassword } from '../../api/account';
import { NEW_PASSWORD_FIELD, PASSWORD_FIELD, thenFocus, thenSubmit } from '../../components/auth/fieldKinds';
import { FormField, Page, SaveBar, Stack, Words } from '../../components/ui';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSaveForm } from '../../hooks/useSaveForm';

export default function PasswordScreen({ navigation }) {
  const form = useSaveForm({
    schema: passwordChangeSchema,
    defaults: { password: '', newPassword: '' },
    save: changePassword,
    savedMessage: () => 'Password changed',
    onSaved: () => navigation.goBack(),
  });
  useLeaveGuard(form.unsaved);
  return (
    <Page scroll title="Change password" onBack={navigation.goBack} footer={<SaveBar form={form} />}>
      <Words tone="soft">You stay signed in here. Your other phones will ask for the new password.</Words>
      <Stack gap="lg">
        <FormField
          form={form}
          {...PASSWORD_FIELD}
          label="Current password"
          {...thenFocus(form, 'newPassword')}
        />
        <FormField
          form={form}
          {...NEW_PASSWORD_FIELD}
          name="newPassword"
          label="New password"
          {...thenSubmit(form)}
        />
      </Stack>
    </Page>
  );
}
