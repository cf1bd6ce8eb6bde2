import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAnnounce } from '../context/FeedbackContext';
import { useFirebase } from '../context/RuntimeContext';
import { describeFailure, logIfUnexpected, SAVE_FAILED } from '../utils/failures';

/**
 * A react-hook-form form, checked by the schema that the server uses, plus `submit`, `saving`, `failure` and
 * `unsaved`. It saves with `save(firebase, values)`. A refusal that names a field shows beside that field, and
 * any other failure in `failure`; either way what was typed stays. `savedMessage(values)` is announced on
 * success. The user may close the form before the answer comes, so a failure is then announced too.
 */
export function useSaveForm({ schema, defaults, save, onSaved, savedMessage, failureMessage = SAVE_FAILED }) {
  const firebase = useFirebase();
  const announce = useAnnounce();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: defaults });
  const [failure, setFailure] = useState(null);
  const [saved, setSaved] = useState(null);
  const isOpen = useRef(false);
  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);

  // After the render in which nothing is unsaved any more, so that leaving the screen asks no question.
  const finish = useEffectEvent(({ result, values }) => onSaved?.(result, values));
  useEffect(() => {
    if (saved) finish(saved);
  }, [saved]);

  async function send(values) {
    setFailure(null);
    try {
      const result = await save(firebase, values);
      if (savedMessage) announce(savedMessage(values));
      form.reset(form.getValues());
      setSaved({ result, values });
    } catch (error) {
      logIfUnexpected(error);
      if (!isOpen.current) announce(describeFailure(error, failureMessage), 'bad');
      else if (error.refused && error.field in defaults)
        form.setError(error.field, { message: error.message }, { shouldFocus: true });
      else setFailure(describeFailure(error, failureMessage));
    }
  }

  const { isSubmitting, isDirty } = form.formState;
  const submit = () => (isSubmitting ? undefined : form.handleSubmit(send)());
  return { ...form, submit, failure, saving: isSubmitting, unsaved: isDirty };
}
