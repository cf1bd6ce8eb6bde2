.row {
  display: grid;
  grid-auto-columns: minmax(min-content, 1fr);
  grid-auto-flow: column;
  align-items: start;
  gap: 6px;
}
.row button {
  display: grid;
  justify-items: center;
  gap: 5px;
  border-radius: 12px;
  color: var(--inkSoft);
  font-size: 11.5px;
  line-height: 1.15;
}
.disc {
  display: grid;
  place-items: center;
  width: 38px;
  height: 38px;
  border-radius: 50%;
  background: var(--quietTint);
  color: var(--quiet);
  transition:
    background 0.15s,
    scale 0.15s;
}
.row button:hover .disc {
  scale: 1.07;
}
.row button:active .disc {
  scale: 0.96;
}
.row [aria-checked='true'] .disc {
  background: var(--fill);
  color: var(--onFill);
}
