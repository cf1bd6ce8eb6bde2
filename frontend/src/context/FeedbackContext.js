import { createContext, use, useEffect, useMemo, useState } from 'react';
import ConfirmDialog from '../components/ui/ConfirmDialog';
import Snackbar from '../components/ui/Snackbar';

const SNACKBAR_MS = { good: 5000, bad: 8000 };

const FeedbackContext = createContext(null);

/** `await confirm({ title, message, confirmLabel, cancelLabel, destructive })` gives true or false. */
export const useConfirm = () => use(FeedbackContext).confirm;

/** `announce(message)` says briefly that something worked; `announce(message, 'bad')` that it did not. */
export const useAnnounce = () => use(FeedbackContext).announce;

export function FeedbackProvider({ children }) {
  const [question, setQuestion] = useState(null);
  const [news, setNews] = useState(null);

  useEffect(() => {
    const timer = news && setTimeout(() => setNews(null), SNACKBAR_MS[news.tone]);
    return () => clearTimeout(timer);
  }, [news]);

  const feedback = useMemo(
    () => ({
      announce: (message, tone = 'good') => setNews({ message, tone }),
      confirm: (dialog) =>
        new Promise((onAnswer) => setQuestion({ ...dialog, onAnswer })).finally(() => setQuestion(null)),
    }),
    [],
  );

  return (
    <FeedbackContext value={feedback}>
      {children}
      {news && <Snackbar key={news.message} {...news} />}
      {question && <ConfirmDialog {...question} />}
    </FeedbackContext>
  );
}
