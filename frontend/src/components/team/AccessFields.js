import { canSee, countOf, formatNumber, seesEverything } from '@picket/core';
import { useController } from 'react-hook-form';
import { ROLE_LOOKS } from '../../constants/roles';
import { useAssets } from '../../context/OrgDataContext';
import TagPicker from '../tags/TagPicker';
import { Banner, Icon, Row, Section } from '../ui';

function describeSight(access, assets) {
  if (seesEverything(access))
    return { icon: 'eye', message: 'Sees every asset and alert, whatever the tags.' };
  if (access.tagIds.length === 0) {
    return {
      tone: 'warn',
      icon: 'eye-off',
      message: 'With no tags, staff see no assets and get no alerts. Their phones still scan.',
    };
  }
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
        {Object.entries(ROLE_LOOKS).map(([value, look]) => {
          const chosen = value === role.value;
          const tone = chosen ? 'brand' : 'quiet';
          return (
            <Row
              key={value}
              {...look}
              tone={tone}
              role="radio"
              aria-checked={chosen}
              trailing={<Icon name={chosen ? 'checkmark-circle' : 'ellipse-outline'} tone={tone} size={24} />}
              onPress={() => role.onChange(value)}
            />
          );
        })}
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
