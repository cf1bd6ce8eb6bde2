.status {
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 3px 9px 3px 7px;
  border-radius: 12px;
  font-weight: 600;
}

.select {
  position: relative;
  display: grid;
  align-items: center;
}
.select select {
  width: 100%;
  height: 40px;
  padding: 0 36px 0 12px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-size: 15px;
  font-weight: 600;
  text-overflow: ellipsis;
  appearance: none;
  cursor: pointer;
}
.select select + * {
  position: absolute;
  right: 12px;
  color: var(--inkMuted);
  pointer-events: none;
}

.buttons {
  display: flex;
  gap: 8px;
}
.buttons button {
  flex: 1;
  height: 46px;
  border-radius: 12px;
  background: var(--fill);
  color: var(--onFill);
  font-size: 15px;
  font-weight: 600;
  transition:
    background 0.2s,
    scale 0.15s;
}
.buttons button:enabled:hover {
  filter: brightness(0.92);
}
.buttons button:enabled:active {
  scale: 0.96;
}
.buttons button:disabled {
  background: var(--quietTint);
  color: var(--outline);
  cursor: default;
}

.steps {
  display: flex;
  margin: 4px -8px 0;
  color: var(--inkMuted);
  font-size: 12px;
  white-space: nowrap;
}
.steps li {
  position: relative;
  display: grid;
  flex: 1;
  justify-items: center;
  gap: 4px;
  min-width: 0;
}
.steps li + li::before {
  content: '';
  position: absolute;
  top: 9px;
  right: calc(50% + 14px);
  width: calc(100% - 28px);
  height: 2px;
  border-radius: 1px;
  background: var(--hairline);
  transition: background 0.3s;
}
.tick {
  display: grid;
  place-items: center;
  width: 20px;
  height: 20px;
  border-radius: 50%;
  box-shadow: inset 0 0 0 2px var(--hairline);
  color: var(--surface);
  transition: background 0.3s;
}
.steps [data-done='true'] {
  color: var(--ink);
  font-weight: 600;
}
.steps li[data-done='true']::before,
.steps [data-done='true'] .tick {
  background: var(--good);
  box-shadow: none;
}
.steps small {
  color: var(--inkMuted);
  font: inherit;
  font-weight: 400;
}

.sentence {
  margin: auto 0;
  color: var(--inkSoft);
  font-size: 13px;
  text-align: center;
  text-wrap: balance;
}
