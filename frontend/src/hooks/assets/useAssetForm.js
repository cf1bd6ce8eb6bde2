import { assetSchema, BLANK_ASSET, editedFields } from '@picket/core';
import { useRef, useState } from 'react';
import { saveAsset } from '../../api/assets';
import { useDraftId } from '../useDraftId';
import { useSaveForm } from '../useSaveForm';

const asTyped = (asset) =>
  Object.fromEntries(
    Object.keys(BLANK_ASSET).map((field) => [
      field,
      field === 'tagIds' ? asset.tagIds : String(asset[field] ?? ''),
    ]),
  );

/** The form of an asset, or of a new one. It sends only what was edited, so a colleague's other edits stay. */
export function useAssetForm(asset, onSaved) {
  const draftId = useDraftId();
  const [opened] = useState(asset ?? BLANK_ASSET);
  // A try that seemed to fail may have been stored, so the server could hold any of these.
  const versions = useRef([opened]);

  function save(firebase, values) {
    if (!opened.id) return saveAsset(firebase, { draftId, ...values });
    const edits = Object.assign({}, ...versions.current.map((version) => editedFields(version, values)));
    versions.current.push(values);
    return saveAsset(firebase, { id: opened.id, ...edits });
  }

  return useSaveForm({
    schema: assetSchema,
    defaults: asTyped(opened),
    save,
    savedMessage: ({ name }) => `“${name}” ${opened.id ? 'saved' : 'added'}`,
    onSaved,
  });
}
