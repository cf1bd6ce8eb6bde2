.world {
  position: relative;
  overflow: hidden;
  border-radius: 24px;
  box-shadow:
    0 0 0 1px var(--hairline),
    var(--restingShadow);
}
.world .surface {
  position: absolute;
  inset: 0;
  z-index: 0;
  font: inherit;
}

.controls {
  position: absolute;
  top: 12px;
  right: 12px;
  display: grid;
  padding: 2px;
  border-radius: 20px;
  background: var(--surface);
  box-shadow: var(--floatingShadow);
}
.controls button {
  display: grid;
  place-items: center;
  width: 34px;
  height: 34px;
  border-radius: 50%;
}
.controls button:hover {
  background: var(--brandTint);
}

.world footer {
  position: absolute;
  inset: auto 12px 12px;
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 6px;
  color: var(--inkSoft);
  font-size: 12px;
  pointer-events: none;
}
.world footer > * {
  padding: 6px 12px;
  border-radius: 14px;
  background: var(--surface);
  box-shadow: var(--restingShadow);
}
.world footer :where(ul, p) {
  display: flex;
  gap: 12px;
}
.world footer :is(li, label) {
  display: flex;
  align-items: center;
  gap: 5px;
}
.world label {
  padding-left: 12px;
  border-left: 1px solid var(--hairline);
  cursor: pointer;
  pointer-events: auto;
}
.world input {
  margin: 0;
  accent-color: var(--fill);
}

.failure {
  position: absolute;
  top: 12px;
  left: 12px;
  padding: 8px 14px;
  border-radius: 12px;
  background: var(--badTint);
  box-shadow: var(--floatingShadow);
  color: var(--bad);
  font-weight: 600;
}

@container (width < 700px) {
  .world footer ul {
    display: none;
  }
}
