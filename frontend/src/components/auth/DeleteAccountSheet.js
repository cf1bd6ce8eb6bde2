import { passwordCheckSchema } from '@picket/core';
import { deleteAccount } from '../../api/account';
import { useAnnounce } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import { useSaveForm } from '../../hooks/useSaveForm';
import { DELETE_FAILED } from '../../utils/failures';
import { FormField, SaveBar, Sheet, Words } from '../ui';
import { PASSWORD_FIELD } from './fieldKinds';

export default function DeleteAccountSheet({ onClose }) {
  const signOut = useSession((session) => session.signOut);
  const announce = useAnnounce();
  const form = useSaveForm({
    schema: passwordCheckSchema,
    defaults: { password: '' },
    async save(firebase, proof) {
      await deleteAccount(firebase, proof);
      await signOut();
      announce('Account deleted');
    },
    failureMessage: DELETE_FAILED,
  });
  return (
    <Sheet
      visible
      title="Delete your account?"
      onClose={onClose}
      footer={<SaveBar form={form} kind="destructive" label="Delete account" />}
    >
      <Words tone="soft">
        Your sign-in is deleted now. Within two days your name leaves the records of every organization that
        you were in.
      </Words>
      <FormField form={form} {...PASSWORD_FIELD} />
    </Sheet>
  );
}
