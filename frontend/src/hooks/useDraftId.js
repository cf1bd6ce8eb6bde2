import { useState } from 'react';
import { useAdapters } from '../context/RuntimeContext';
import { newId } from '../utils/ids';

/** The id that a form's new record will have. Every retry sends the same one, so none makes a second record. */
export function useDraftId() {
  const { device } = useAdapters();
  const [draftId] = useState(() => newId(device));
  return draftId;
}
