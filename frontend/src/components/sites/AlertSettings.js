import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { FormField, Section, SwitchRow } from '../ui';

function FormSwitch({ form, name, ...row }) {
  const { value, onChange } = useController({ control: form.control, name }).field;
  return <SwitchRow value={value} onChange={onChange} {...row} />;
}

export default function AlertSettings({ form }) {
  return (
    <>
      <Section title="Alerts">
        <FormSwitch form={form} name="alertOnLeave" icon="exit" label="Leave alerts" />
        <FormSwitch form={form} name="alertOnReturn" icon="enter" label="Return alerts" />
        <FormSwitch
          form={form}
          name="emailEnabled"
          icon="mail"
          label="Email alerts"
          detail="As well as a push"
        />
        <FormField
          form={form}
          name="cooldownMin"
          label="Cooldown"
          unit="minutes"
          inputMode="numeric"
          maxLength={12}
          hint="The same alert for the same asset waits this long. With 0, every crossing alerts."
          style={styles.cooldown}
        />
      </Section>
      <Section
        title="Accuracy"
        note="A phone's position wanders even when it lies still. With this on, a doubtful position near the edge waits for more evidence. A clear exit still alerts at once."
      >
        <FormSwitch form={form} name="driftGuard" icon="shield-checkmark" label="Ignore GPS drift" />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ cooldown: { padding: space.lg } });
