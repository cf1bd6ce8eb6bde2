import SystemSheet from './SystemSheet.js';

const PREVIEW_LENGTH = 4000;

function download({ name, text }) {
  const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

export default function ShareSheet({ item, onClose }) {
  async function share() {
    if (item.name) download(item);
    else await navigator.clipboard.writeText(item.text);
    onClose();
  }

  const choices = [
    { label: item.name ? 'Save to this computer' : 'Copy', run: share },
    { label: 'Close', run: onClose },
  ];
  return (
    <SystemSheet icon="share-social" title={item.name ?? 'Share'} choices={choices}>
      <pre>{item.text.slice(0, PREVIEW_LENGTH)}</pre>
    </SystemSheet>
  );
}
