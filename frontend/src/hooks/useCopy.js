import { useAnnounce } from '../context/FeedbackContext';
import { useAdapters } from '../context/RuntimeContext';
import { useAction } from './useAction';

/** `run(text)` puts it on the clipboard, and announces `copiedMessage`. */
export function useCopy(copiedMessage) {
  const { sharing } = useAdapters();
  const announce = useAnnounce();
  return useAction(async (_, text) => {
    await sharing.copy(text);
    announce(copiedMessage);
  }, "Couldn't copy, retry");
}
