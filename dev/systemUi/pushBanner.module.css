.banner {
  position: relative;
  color: var(--ink);
  pointer-events: auto;
}
.open {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  gap: 12px;
  width: 100%;
  padding: 13px 14px;
  border-radius: 22px;
  background: var(--surface);
  box-shadow:
    0 0 0 1px var(--hairline),
    0 12px 36px rgb(0 30 70 / 28%);
  text-align: left;
}
.words {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: baseline;
  gap: 1px 8px;
  font-size: 15px;
  overflow-wrap: anywhere;
}
.words time {
  color: var(--inkMuted);
  font-size: 12px;
}
.words span {
  grid-column: 1 / -1;
  color: var(--inkSoft);
}
.dismiss {
  position: absolute;
  top: -6px;
  left: -4px;
  display: grid;
  place-items: center;
  width: 24px;
  height: 24px;
  border-radius: 50%;
  background: var(--sunken);
  box-shadow: 0 0 0 1px var(--hairline);
  opacity: 0;
}
.banner:hover .dismiss,
.dismiss:focus-visible {
  opacity: 1;
}
