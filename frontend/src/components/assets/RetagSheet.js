import { countOf, tagChangeSchema, toggled, without } from '@picket/core';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { tagAssets } from '../../api/assets';
import { useTags } from '../../context/OrgDataContext';
import { useSaveForm } from '../../hooks/useSaveForm';
import TagPicker from '../tags/TagPicker';
import { ChoiceChip, FieldError, SaveBar, Section, Sheet, Stack } from '../ui';

/** Adds tags to many assets and takes others off. A tag that is not chosen stays as it is on each. */
export default function RetagSheet({ assets, onSaved, onClose }) {
  const inUse = new Set(assets.flatMap(({ tagIds }) => tagIds));
  const removable = useTags(({ items }) => items).filter(({ id }) => inUse.has(id));
  const form = useSaveForm({
    schema: tagChangeSchema,
    defaults: { addTagIds: [], removeTagIds: [] },
    save: (firebase, change) =>
      tagAssets(
        firebase,
        assets.map(({ id }) => id),
        change,
      ),
    savedMessage: () => `Tags of ${countOf(assets.length, 'asset')} changed`,
    onSaved: () => onSaved(),
  });
  const { addTagIds, removeTagIds } = useWatch({ control: form.control });
  const { errors } = form.formState;

  function chooseAdded(tagIds) {
    form.setValue('addTagIds', tagIds);
    form.setValue('removeTagIds', without(removeTagIds, tagIds));
  }

  function toggleRemoved(id) {
    form.setValue('addTagIds', without(addTagIds, [id]));
    form.setValue('removeTagIds', toggled(removeTagIds, id));
  }

  return (
    <Sheet
      visible
      title={`Tags of ${countOf(assets.length, 'asset')}`}
      onClose={onClose}
      footer={<SaveBar form={form} disabled={addTagIds.length + removeTagIds.length === 0} />}
    >
      <Section bare title="Add">
        <TagPicker value={addTagIds} onChange={chooseAdded} error={errors.addTagIds?.message} />
      </Section>
      {removable.length > 0 && (
        <Section bare title="Take off" note="Staff stop seeing an asset once it shares no tag with them.">
          <Stack row wrap gap="sm" style={styles.chips}>
            {removable.map(({ id, name }) => (
              <ChoiceChip
                key={id}
                label={name}
                aria-label={`Take off ${name}`}
                icon={removeTagIds.includes(id) ? 'close' : 'pricetag-outline'}
                selected={removeTagIds.includes(id)}
                onPress={() => toggleRemoved(id)}
              />
            ))}
          </Stack>
          <FieldError message={errors.removeTagIds?.message} />
        </Section>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
