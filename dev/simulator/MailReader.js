import { appLinkTo, noticeTarget } from '@picket/core';
import Glyph from '../browser/Glyph.js';
import { useSimulation } from './SimulationContext.js';
import styles from './mailbox.module.css';

const showModal = (dialog) => dialog?.showModal();

export default function MailReader({ mail, onClose }) {
  const { phone } = useSimulation();

  /** The link into the app opens on the simulated phone, as if the mail were read there. */
  function followLink(event) {
    const href = event.target.closest('a')?.href;
    if (!href) return;
    event.preventDefault();
    const target = noticeTarget(Object.fromEntries(new URL(href).searchParams));
    if (target) {
      phone.openLink(appLinkTo(target));
      onClose();
    } else {
      window.open(href, '_blank', 'noreferrer');
    }
  }

  return (
    <dialog
      ref={showModal}
      className={styles.reader}
      aria-label={mail.subject}
      onClose={onClose}
      onClick={({ target, currentTarget }) => target === currentTarget && onClose()}
    >
      <header>
        <h2>{mail.subject}</h2>
        <button aria-label="Close" onClick={onClose}>
          <Glyph name="close" size={20} />
        </button>
        <p>
          From {mail.from} to {mail.to}
        </p>
      </header>
      <iframe
        title="Mail"
        sandbox="allow-same-origin"
        srcDoc={mail.html}
        onLoad={({ target }) => target.contentDocument.addEventListener('click', followLink)}
      />
    </dialog>
  );
}
