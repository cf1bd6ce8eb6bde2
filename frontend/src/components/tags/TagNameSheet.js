import { LIMITS, tagSchema } from '@picket/core';
import { saveTag } from '../../api/tags';
import { useDraftId } from '../../hooks/useDraftId';
import { useSaveForm } from '../../hooks/useSaveForm';
import { FormField, SaveBar, Sheet } from '../ui';

/** Names a new tag, or renames `tag`. Mount it to open it, so that each new tag has its own draft. */
export default function TagNameSheet({ tag, onSaved, onClose }) {
  const draftId = useDraftId();
  const form = useSaveForm({
    schema: tagSchema,
    defaults: { name: tag?.name ?? '' },
    save: (firebase, { name }) => saveTag(firebase, tag ? { id: tag.id, name } : { draftId, name }),
    onSaved({ id }) {
      onClose();
      onSaved?.(id);
    },
  });
  return (
    <Sheet
      visible
      title={tag ? 'Rename tag' : 'New tag'}
      onClose={onClose}
      footer={<SaveBar form={form} label={tag ? 'Save' : 'Create tag'} />}
    >
      <FormField
        form={form}
        name="name"
        label="Tag name"
        hint={`A trade, a crew or a kind of asset. Up to ${LIMITS.tagNameLength} characters.`}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}
