import { countOf, joinCodeMailSchema } from '@picket/core';
import { mailJoinCode } from '../../api/team';
import { useAnnounce } from '../../context/FeedbackContext';
import { useSaveForm } from '../../hooks/useSaveForm';
import { EMAIL_FIELD } from '../auth/fieldKinds';
import { FormField, SaveBar, Sheet } from '../ui';

export default function MailCodeSheet({ code, visible, onClose }) {
  const announce = useAnnounce();
  const form = useSaveForm({
    schema: joinCodeMailSchema,
    defaults: { code, addresses: '' },
    save: mailJoinCode,
    onSaved({ unsent }, { addresses }) {
      // Only those who were missed stay in the field, so a retry mails nobody twice.
      form.reset({ code, addresses: unsent.join('\n') });
      if (unsent.length > 0) {
        const sent = addresses.length - unsent.length;
        form.setError('addresses', {
          message: `Sent ${sent} of ${addresses.length}. Check what is left here and send again.`,
        });
        return;
      }
      onClose();
      announce(`${countOf(addresses.length, 'invitation')} sent`);
    },
  });
  return (
    <Sheet
      visible={visible}
      title="Email this code"
      onClose={onClose}
      footer={<SaveBar form={form} label="Send" icon="send" />}
    >
      <FormField
        form={form}
        {...EMAIL_FIELD}
        name="addresses"
        label="Email addresses"
        hint="One a line, or with commas. Nobody sees another's address."
        autoComplete="off"
        autoFocus
        multiline
      />
    </Sheet>
  );
}
