import { filterByPhrase, toggled } from '@picket/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTags } from '../../context/OrgDataContext';
import { isConfirmed } from '../../sync/listContents';
import { space } from '../../theme';
import { ActionButton, ChoiceChip, FieldError, SearchField, Stack, Words } from '../ui';
import TagNameSheet from './TagNameSheet';

const SHOWN_UNCHOSEN = 16;

/** Takes a tag out of the choice when someone deletes it, since it has no chip left to do that with. */
function useDropDeleted(tags, value, onChange, justCreatedId) {
  const { byId } = tags;
  const confirmed = isConfirmed(tags);
  const dropDeleted = useEffectEvent(() => {
    const kept = value.filter((id) => byId.has(id) || id === justCreatedId);
    if (kept.length < value.length) onChange(kept);
  });
  useEffect(() => {
    if (confirmed) dropDeleted();
  }, [byId, confirmed]);
}

/** Chooses any number of tags, by id. A missing one can be made on the spot. */
export default function TagPicker({ value, onChange, error }) {
  const tags = useTags();
  const [search, setSearch] = useState('');
  const [creating, setCreating] = useState(false);
  const [createdId, setCreatedId] = useState(null);
  useDropDeleted(tags, value, onChange, createdId);

  const matches = filterByPhrase(tags.items, search);
  const shown = matches.filter(({ id }, index) => index < SHOWN_UNCHOSEN || value.includes(id));
  const toggle = (id) => onChange(toggled(value, id));

  function chooseCreated(id) {
    setCreatedId(id);
    setSearch('');
    onChange([...value, id]);
  }

  return (
    <Stack gap="xs">
      {tags.items.length > SHOWN_UNCHOSEN && (
        <SearchField label="Search tags" value={search} onChange={setSearch} />
      )}
      <View style={styles.chips}>
        {shown.map(({ id, name }) => (
          <ChoiceChip
            key={id}
            label={name}
            icon={value.includes(id) ? 'checkmark' : 'pricetag-outline'}
            selected={value.includes(id)}
            onPress={() => toggle(id)}
          />
        ))}
        <ActionButton
          kind="plain"
          size="small"
          icon="add"
          label="New tag"
          onPress={() => setCreating(true)}
        />
      </View>
      {matches.length > shown.length && (
        <Words variant="small" tone="muted">
          Search to find the other {matches.length - shown.length}.
        </Words>
      )}
      <FieldError message={error} />
      {creating && <TagNameSheet onSaved={chooseCreated} onClose={() => setCreating(false)} />}
    </Stack>
  );
}

// A chip's touch target is taller than the chip, and spaces the rows by itself.
const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
