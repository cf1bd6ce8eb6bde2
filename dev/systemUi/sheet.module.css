.scrim {
  position: absolute;
  inset: 0;
  display: grid;
  align-items: end;
  padding: 10px 10px 28px;
  background: var(--scrim);
  pointer-events: auto;
}
.sheet {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  min-width: 0;
  padding: 24px 18px 18px;
  border-radius: 32px;
  background: var(--surface);
  text-align: center;
}
.sheet h2 {
  margin: 0;
  font-size: 19px;
  overflow-wrap: anywhere;
  text-wrap: balance;
}
.sheet pre {
  max-height: 200px;
  margin: 0;
  padding: 12px;
  overflow: auto;
  border-radius: 12px;
  background: var(--canvas);
  font-size: 12px;
  text-align: left;
}
.icon {
  display: grid;
  place-items: center;
  justify-self: center;
  width: 52px;
  height: 52px;
  border-radius: 50%;
  background: var(--quietTint);
  color: var(--quiet);
}
.choices {
  display: grid;
  gap: 4px;
  overflow: hidden;
  border-radius: 18px;
}
.choices button {
  height: 50px;
  background: var(--quietTint);
  font-size: 16px;
  font-weight: 600;
  outline-offset: -3px;
}
.choices button:first-child {
  color: var(--brand);
}
.choices button:hover {
  background: var(--brandTint);
}
