.beacon,
.swatch {
  border-radius: 50%;
  background: var(--quiet);
}
:is(.beacon, .swatch)[data-tone='good'] {
  background: var(--good);
}
:is(.beacon, .swatch)[data-tone='bad'] {
  background: var(--bad);
}
:is(.beacon, .swatch)[data-tone='spare'] {
  background: radial-gradient(var(--surface) 38%, var(--quiet) 45%);
}
.swatch {
  width: 9px;
  height: 9px;
}

.beacon,
.phone,
.fix,
.siteName {
  position: absolute;
  translate: -50% -50%;
}

.beacon {
  width: 13px;
  height: 13px;
  border: 2px solid var(--surface);
  box-shadow: 0 1px 3px rgb(0 20 50 / 35%);
  cursor: grab;
  transition: background 0.3s;
}
.beacon[data-chosen='true'] {
  width: 18px;
  height: 18px;
  border-width: 3px;
}
.beacon span {
  position: absolute;
  bottom: calc(100% + 10px);
  left: 50%;
  display: none;
  padding: 4px 9px;
  border-radius: 8px;
  background: var(--ink);
  color: var(--surface);
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
  translate: -50%;
  pointer-events: none;
}
.beacon span::after {
  content: '';
  position: absolute;
  top: 100%;
  left: 50%;
  border: 5px solid transparent;
  border-top-color: var(--ink);
  translate: -50% -1px;
}
.beacon:is(:hover, [data-chosen='true']) span {
  display: block;
}

/* Leaflet stacks pins by latitude, with a style on each. */
:global(.leaflet-marker-icon):has(.beacon:hover) {
  z-index: 100000 !important;
}

/* It hangs below its position like a tag, so that a beacon in hand stays in sight. */
.phone {
  top: 23px;
  display: grid;
  place-items: center;
  width: 30px;
  height: 30px;
  color: var(--onFill);
  cursor: grab;
}
.phone::before {
  content: '';
  position: absolute;
  inset: 0;
  border: 2px solid var(--surface);
  border-radius: 0 50% 50%;
  background: var(--fill);
  box-shadow: 2px 2px 6px rgb(0 30 70 / 40%);
  rotate: 45deg;
}

.fix {
  display: flex;
  color: var(--warn);
}
.siteName {
  top: -6px;
  padding: 3px 10px;
  border-radius: 12px;
  background: var(--surface);
  box-shadow: 0 0 0 1.5px var(--good);
  color: var(--good);
  font-size: 12px;
  font-weight: 700;
  white-space: nowrap;
}

@media (height < 780px) {
  .beacon[data-chosen='false'] {
    width: 9px;
    height: 9px;
    border-width: 1px;
  }
}
