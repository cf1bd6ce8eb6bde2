import { appLinkTo, noticeTarget } from '@picket/core';
import { renderPage } from '../delivery/wording/pageLayout.js';

const HEADERS = {
  'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'",
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

const BROKEN_LINK = {
  title: 'Picket',
  heading: 'This link is not complete',
  intro: 'Open Picket on your phone and look under Alerts.',
};

/** Mail clients drop picket:// links, so mails lead here. The page knows nothing about the alert but its id. */
function openApp(request, response) {
  const target = noticeTarget(request.query);
  response.set(HEADERS);
  if (!target) {
    response.status(404).send(renderPage(BROKEN_LINK));
    return;
  }
  const href = appLinkTo(target);
  response.set('Refresh', `0; url=${href}`).send(
    renderPage({
      title: 'Open in Picket',
      heading: 'Opening Picket',
      intro: 'If the app does not open by itself, use the button.',
      action: { label: 'Open in Picket', href },
      footer: 'On a computer? Open this mail on the phone that has Picket.',
    }),
  );
}

/** Every web page: `{ run(request, response) }` by name. */
export const pages = { openApp: { run: openApp } };
