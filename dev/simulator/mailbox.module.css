.address {
  min-width: 0;
  padding: 0;
  border: 0;
  background: var(--surface);
  color: inherit;
  font: inherit;
  text-align: right;
  cursor: pointer;
  text-overflow: ellipsis;
}
.empty {
  display: grid;
  justify-items: center;
  gap: 8px;
  margin: auto;
  padding-bottom: 16px;
  color: var(--inkMuted);
  font-size: 13px;
  text-align: center;
  text-wrap: balance;
}

.mails {
  display: grid;
  flex: 1;
  align-content: start;
  gap: 2px;
  min-height: 0;
  margin: -2px -10px -14px;
  padding: 2px 2px 18px;
  overflow-y: auto;
  scrollbar-width: thin;
  mask: linear-gradient(to top, transparent, #000 24px);
}
.mails button {
  display: grid;
  width: 100%;
  padding: 7px 8px;
  border-radius: 12px;
  background: var(--surface);
  color: var(--inkSoft);
  font-size: 13px;
  text-align: left;
  overflow-wrap: anywhere;
}
.mails button:focus-visible {
  outline-offset: -2px;
}
.mails button:hover {
  background: var(--canvas);
}
.mails button[data-new='true'] {
  background: var(--brandTint);
  color: var(--ink);
  font-weight: 600;
}
.mails time {
  font-weight: 400;
  color: var(--inkMuted);
  font-size: 12px;
}
.mails [data-new='true'] time {
  color: var(--brand);
}

.reader {
  width: min(640px, 60vw);
  height: min(660px, 100vh - 48px);
  max-height: none;
  margin-right: 24px;
  padding: 0;
  overflow: hidden;
  border: 0;
  border-radius: 24px;
  background: var(--surface);
  box-shadow: var(--floatingShadow);
  color: inherit;
}
.reader[open] {
  display: grid;
  grid-template-rows: auto 1fr;
}
.reader::backdrop {
  background: rgb(13 26 39 / 30%);
}
.reader header {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 2px 16px;
  padding: 18px 18px 16px 24px;
  border-bottom: 1px solid var(--hairline);
}
.reader h2 {
  font-size: 17px;
}
.reader p {
  color: var(--inkMuted);
  font-size: 13px;
}
.reader button {
  display: grid;
  grid-row: span 2;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  background: var(--quietTint);
}
.reader iframe {
  width: 100%;
  height: 100%;
  border: 0;
}
