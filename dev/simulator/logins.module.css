.logins {
  display: flex;
  align-items: center;
  gap: 8px;
}
.logins > span {
  margin-right: 4px;
  color: var(--inkMuted);
  text-align: right;
}
.logins > [role='alert'] {
  color: var(--bad);
  font-size: 12px;
}
.logins button {
  display: grid;
  flex: none;
  grid-template-columns: auto auto;
  align-items: center;
  column-gap: 9px;
  padding: 6px 16px 6px 6px;
  border-radius: 24px;
  background: var(--surface);
  box-shadow: var(--restingShadow);
  line-height: 1.15;
  text-align: left;
  transition: box-shadow 0.15s;
}
.logins button:hover {
  box-shadow: inset 0 0 0 1.5px var(--outline);
}
.logins button[aria-pressed='true'] {
  background: var(--brandTint);
  box-shadow: inset 0 0 0 1.5px var(--fill);
}
.logins small {
  color: var(--inkMuted);
  font-size: 12px;
}
.initials {
  display: grid;
  grid-row: span 2;
  place-items: center;
  width: 32px;
  height: 32px;
  border-radius: 50%;
  background: var(--brandTint);
  color: var(--brand);
  font-size: 12px;
  font-weight: 700;
}
[aria-pressed='true'] > .initials {
  background: var(--fill);
  color: var(--onFill);
}

@container (width < 800px) {
  .logins small {
    display: none;
  }
  .initials {
    grid-row: auto;
  }
}
