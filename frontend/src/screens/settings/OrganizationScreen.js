import { organizationSchema } from '@picket/core';
import { useController } from 'react-hook-form';
import { saveOrganization } from '../../api/organization';
import TimeZoneRow from '../../components/settings/TimeZoneRow';
import { ActionButton, FieldError, FormField, Page, SaveBar, Section } from '../../components/ui';
import { useOrganization } from '../../context/SessionContext';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSaveForm } from '../../hooks/useSaveForm';

export default function OrganizationScreen({ navigation }) {
  const { name, timeZone } = useOrganization();
  const form = useSaveForm({
    schema: organizationSchema,
    defaults: { name, timeZone },
    save: saveOrganization,
    savedMessage: () => 'Organization saved',
    onSaved: () => navigation.goBack(),
  });
  const { field: zone, fieldState } = useController({ control: form.control, name: 'timeZone' });
  useLeaveGuard(form.unsaved);
  return (
    <Page scroll title="Organization" onBack={navigation.goBack} footer={<SaveBar form={form} />}>
      <FormField form={form} name="name" label="Organization name" autoCapitalize="words" />
      <Section
        title="Time zone"
        note="Pushes and emails give times in this zone, and each site's alert hours follow it."
      >
        <TimeZoneRow value={zone.value} onChange={zone.onChange} />
      </Section>
      <FieldError message={fieldState.error?.message} />
      <ActionButton
        kind="destructive"
        icon="trash"
        label="Delete organization"
        onPress={() => navigation.navigate('DeleteOrganization')}
      />
    </Page>
  );
}
