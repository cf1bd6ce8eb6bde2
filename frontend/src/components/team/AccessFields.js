import { canSee, countOf, formatNumber, seesEverything, seesNothing } from '@picket/core';
import { useController } from 'react-hook-form';
import { NO_TAGS_WARNING, ROLE_LOOKS } from '../../constants/roles';
import { useAssets } from '../../context/OrgDataContext';
import TagPicker from '../tags/TagPicker';
import { Banner, RadioRow, Section } from '../ui';

function describeSight(access, assets) {
  if (seesEverything(access))
    return { icon: 'eye', message: 'Sees every asset and alert, whatever the tags.' };
  if (seesNothing(access)) return NO_TAGS_WARNING;
  const seen = assets.filter((asset) => canSee(access, asset)).length;
  return {
    icon: 'eye',
    message: `Sees ${formatNumber(seen)} of ${countOf(assets.length, 'asset')}, and gets their alerts.`,
  };
}

/** A form's `role` and `tagIds`, and what they let someone see. */
export default function AccessFields({ form }) {
  const { field: role } = useController({ control: form.control, name: 'role' });
  const { field: tagIds, fieldState } = useController({ control: form.control, name: 'tagIds' });
  const assets = useAssets();
  return (
    <>
      <Section title="Role">
        {Object.entries(ROLE_LOOKS).map(([value, look]) => (
          <RadioRow
            key={value}
            {...look}
            chosen={value === role.value}
            onPress={() => role.onChange(value)}
          />
        ))}
      </Section>
      <Section title="Tags" bare>
        <TagPicker value={tagIds.value} onChange={tagIds.onChange} error={fieldState.error?.message} />
        {assets.phase === 'ready' && (
          <Banner {...describeSight({ role: role.value, tagIds: tagIds.value }, assets.items)} />
        )}
      </Section>
    </>
  );
}
