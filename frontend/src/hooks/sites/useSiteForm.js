import { boundaryOf, boundaryProblem, SITE_DEFAULTS, siteSchema } from '@picket/core';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { deleteSite, saveSite } from '../../api/sites';
import { useAnnounce } from '../../context/FeedbackContext';
import { DELETE_FAILED } from '../../utils/failures';
import { useConfirmedAction } from '../useAction';
import { useDraftId } from '../useDraftId';
import { useLeaveGuard } from '../useLeaveGuard';
import { useSaveForm } from '../useSaveForm';
import { useBoundaryDrawing } from './useBoundaryDrawing';

const BLANK = { name: '', shape: 'polygon', ...SITE_DEFAULTS };

const valuesOf = (site) =>
  Object.fromEntries(Object.entries(BLANK).map(([field, blank]) => [field, site?.[field] ?? blank]));

const differ = (a, b) => JSON.stringify(a) !== JSON.stringify(b);

const deletionQuestion = ({ name }) => ({
  title: `Delete “${name}”?`,
  message:
    'Picket stops watching this boundary. Assets inside it show as Off site, with no alert. Past alerts stay.',
  confirmLabel: 'Delete',
  destructive: true,
});

/** The state of Site edit: its form, its drawing, whether the map is open, and deleting. */
export function useSiteForm(site) {
  const navigation = useNavigation();
  const announce = useAnnounce();
  const draftId = useDraftId();
  const drawing = useBoundaryDrawing(site);
  const [isDrawing, setIsDrawing] = useState(false);
  const [deleted, setDeleted] = useState(false);
  const edits = useRef({});
  const defaults = valuesOf(site);

  // Only what was changed here is sent, so that a colleague's change to the rest stands. A field that was
  // sent once is always sent again, since a save that seemed to fail may have gone through.
  function editsIn(values) {
    const changed = Object.keys(values).filter(
      (field) => field in edits.current || differ(values[field], defaults[field]),
    );
    const boundary = boundaryOf(values);
    edits.current = Object.fromEntries(changed.map((field) => [field, values[field]]));
    return changed.some((field) => field in boundary) ? { ...edits.current, ...boundary } : edits.current;
  }

  const form = useSaveForm({
    schema: siteSchema,
    defaults,
    save: (firebase, values) =>
      saveSite(firebase, site ? { id: site.id, ...editsIn(values) } : { draftId, ...values }),
    savedMessage: ({ name }) => `“${name}” ${site ? 'saved' : 'added'}`,
    onSaved: () => navigation.goBack(),
  });

  function closeEditor() {
    for (const [field, value] of Object.entries(boundaryOf(drawing.boundary))) {
      form.setValue(field, value, { shouldDirty: true });
    }
    setIsDrawing(false);
  }

  // From the map, Android's back button leads to the form, and a swipe drags a corner.
  usePreventRemove(isDrawing, closeEditor);
  useEffect(() => navigation.setOptions({ gestureEnabled: !isDrawing }), [navigation, isDrawing]);
  useLeaveGuard(form.unsaved && !isDrawing && !deleted);

  const deletion = useConfirmedAction(
    () => deletionQuestion(site),
    async (firebase) => {
      await deleteSite(firebase, site.id);
      announce(`“${site.name}” deleted`);
      setDeleted(true);
    },
    DELETE_FAILED,
  );

  useEffect(() => {
    if (deleted) navigation.goBack();
  }, [deleted, navigation]);

  const problem = boundaryProblem(drawing.boundary);
  return {
    form,
    drawing,
    problem,
    blockedBy: form.formState.isSubmitted ? problem : null,
    isDrawing,
    openEditor: () => setIsDrawing(true),
    closeEditor,
    deletion,
  };
}
