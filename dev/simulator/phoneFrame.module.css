.stand {
  z-index: 1;
  align-self: center;
  margin: 0 16px 0 28px;
}
.body {
  position: relative;
  border-radius: 62px;
  background: #05090e;
  box-shadow:
    inset 0 0 0 1.5px #6f8193,
    inset 0 0 0 4px #1d2935,
    0 20px 44px -14px rgb(0 40 90 / 45%);
  transform-origin: 0 0;
}
.body iframe {
  display: block;
  border: 0;
  border-radius: 51px;
  background: var(--canvas);
}

/* The volume and power keys. */
.body::before,
.body::after {
  content: '';
  position: absolute;
  width: 3px;
  border-radius: 2px;
  background: #3a4857;
}
.body::before {
  top: 176px;
  left: -3px;
  height: 62px;
  box-shadow: 0 78px #3a4857;
}
.body::after {
  top: 212px;
  right: -3px;
  height: 96px;
}
