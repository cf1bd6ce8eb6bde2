import ActionButton from './ActionButton';
import Banner from './Banner';

/** A form's main button, under the reason why its last save failed. */
export default function SaveBar({ form, label = 'Save', ...button }) {
  return (
    <>
      {form.failure && <Banner tone="bad" title={form.failure} />}
      <ActionButton label={label} busy={form.saving} onPress={form.submit} {...button} />
    </>
  );
}
