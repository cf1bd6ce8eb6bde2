import { profileSchema, seesEverything } from '@picket/core';
import { StyleSheet } from 'react-native';
import { saveProfile } from '../../api/account';
import { NAME_FIELD, thenSubmit } from '../../components/auth/fieldKinds';
import TagChips from '../../components/tags/TagChips';
import { FormField, Page, Row, SaveBar, Section } from '../../components/ui';
import { ROLE_LOOKS } from '../../constants/roles';
import { useMember, useOrganization } from '../../context/SessionContext';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSaveForm } from '../../hooks/useSaveForm';
import { space } from '../../theme';

export default function ProfileScreen({ navigation }) {
  const member = useMember();
  const organization = useOrganization();
  const form = useSaveForm({
    schema: profileSchema,
    defaults: { name: member.name },
    save: (firebase, profile) => saveProfile(firebase, member, profile),
    savedMessage: () => 'Profile saved',
    onSaved: () => navigation.goBack(),
  });
  useLeaveGuard(form.unsaved);
  const hasTags = member.tagIds.length > 0;
  return (
    <Page scroll title="Profile" onBack={navigation.goBack} footer={<SaveBar form={form} />}>
      <FormField
        form={form}
        {...NAME_FIELD}
        hint="Shown on the alerts that you acknowledge."
        {...thenSubmit(form)}
      />
      <Section title="Sign-in">
        <Row icon="mail" label="Email" detail={member.email} />
        <Row icon="business" label="Organization" detail={organization.name} />
      </Section>
      <Section title="Your access" note="An admin sets roles and tags under Team.">
        <Row {...ROLE_LOOKS[member.role]} />
        {hasTags && <TagChips tagIds={member.tagIds} style={styles.tags} />}
        {!hasTags && !seesEverything(member) && (
          <Row icon="eye-off" tone="warn" label="No tags yet" detail="You see no assets and get no alerts." />
        )}
      </Section>
    </Page>
  );
}

const styles = StyleSheet.create({ tags: { padding: space.lg } });
