.system {
  --top: 8px;
  position: fixed;
  inset: 0;
  z-index: 100000;
  overflow: hidden;
  pointer-events: none;
}
.system[data-framed='true'] {
  --top: 52px;
}
:where(.system) * {
  box-sizing: border-box;
}
:where(.system) button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

/* A phone's scroll bars take no room. */
body:has(.system[data-framed='true']) * {
  scrollbar-width: none;
}

.statusBar {
  position: absolute;
  inset: 0 0 auto;
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  align-items: center;
  height: 50px;
  font-size: 16px;
  font-weight: 600;
}
.statusBar > span {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 4px;
}
.camera {
  width: 112px;
  height: 31px;
  border-radius: 16px;
  background: #05090e;
}
.homeBar {
  position: absolute;
  bottom: 0;
  left: 50%;
  width: 136px;
  height: 20px;
  padding: 7px 0 8px;
  translate: -50%;
  pointer-events: auto;
}
.homeBar::after {
  content: '';
  display: block;
  height: 100%;
  border-radius: 3px;
  background: currentColor;
}
.system[data-foreground='false'] :is(.statusBar, .homeBar) {
  color: #fff;
}

.headsUp {
  position: absolute;
  inset: var(--top) 10px auto;
}

.homeScreen {
  position: absolute;
  inset: 0;
  display: grid;
  grid-template-rows: auto 1fr auto;
  gap: 16px;
  padding: 84px 0 48px;
  background:
    radial-gradient(120% 60% at 85% 105%, #2f9be8, transparent),
    radial-gradient(110% 60% at 0 0, #16457f, transparent), #0a1e3c;
  color: #fff;
  pointer-events: auto;
}
.homeScreen header {
  font-size: 19px;
  font-weight: 500;
  text-align: center;
}
.homeScreen header time {
  display: block;
  font-size: 88px;
  font-weight: 600;
  letter-spacing: -2px;
  line-height: 1.05;
}
.tray {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 8px 10px;
  overflow-y: auto;
}
.appIcon {
  display: grid;
  justify-items: center;
  justify-self: center;
  gap: 6px;
  font-size: 13px;
  font-weight: 500;
  filter: drop-shadow(0 4px 10px rgb(0 20 50 / 45%));
}

@media (prefers-reduced-motion: no-preference) {
  .headsUp {
    animation: drop 0.45s cubic-bezier(0.2, 1.1, 0.3, 1);
  }
  .homeScreen {
    animation: appear 0.2s;
  }
}
@keyframes drop {
  from {
    translate: 0 -160%;
  }
}
@keyframes appear {
  from {
    opacity: 0;
  }
}
