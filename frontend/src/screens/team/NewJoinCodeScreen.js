import { formatNumber, LIMITS, newJoinCodeSchema } from '@picket/core';
import { StyleSheet } from 'react-native';
import { createJoinCode } from '../../api/team';
import AccessFields from '../../components/team/AccessFields';
import { FormField, Page, SaveBar, Stack } from '../../components/ui';
import { useDraftId } from '../../hooks/useDraftId';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSaveForm } from '../../hooks/useSaveForm';

const numberIn = ({ min, max }) => ({
  inputMode: 'numeric',
  hint: `${min} to ${formatNumber(max)}`,
  style: styles.half,
});

export default function NewJoinCodeScreen({ navigation }) {
  const draftId = useDraftId();
  const form = useSaveForm({
    schema: newJoinCodeSchema,
    defaults: { role: 'staff', tagIds: [], expiresInDays: '7', maxUses: '1' },
    save: (firebase, terms) => createJoinCode(firebase, { ...terms, draftId }),
    onSaved: ({ code }) => navigation.replace('JoinCode', { code }),
  });
  useLeaveGuard(form.unsaved);
  return (
    <Page
      scroll
      title="New join code"
      onBack={navigation.goBack}
      footer={<SaveBar form={form} label="Create code" />}
    >
      <Stack row align="flex-start">
        <FormField form={form} name="maxUses" label="Max uses" {...numberIn(LIMITS.joinCodeUses)} />
        <FormField
          form={form}
          name="expiresInDays"
          label="Expires in"
          unit="days"
          {...numberIn(LIMITS.joinCodeDays)}
        />
      </Stack>
      <AccessFields form={form} />
    </Page>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
