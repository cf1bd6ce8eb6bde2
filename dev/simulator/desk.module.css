.desk {
  position: fixed;
  inset: 0;
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  background: radial-gradient(700px 700px at 0 50%, var(--sunken), transparent), var(--canvas);
}
:where(.desk) * {
  box-sizing: border-box;
}
:where(.desk) :is(h1, h2, h3, p, ol, ul) {
  margin: 0;
  padding: 0;
  list-style: none;
}
:where(.desk) button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.desk :focus-visible {
  outline: 2px solid var(--fill);
  outline-offset: 2px;
}

.bench {
  container-type: inline-size;
  display: grid;
  grid-template: auto minmax(300px, 1fr) auto / minmax(0, 1fr);
  gap: 14px;
  height: 100vh;
  padding: 16px 24px 24px 12px;
  overflow-y: auto;
}
.masthead {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 46px;
}
.masthead h1 {
  margin-right: auto;
  font-size: 21px;
  letter-spacing: -0.3px;
  white-space: nowrap;
}
.masthead h1 span {
  color: var(--inkMuted);
  font-weight: 400;
}

.cards {
  display: grid;
  grid-auto-rows: 264px;
  grid-template-columns: minmax(290px, 1.15fr) minmax(0, 1fr) minmax(336px, 0.9fr);
  gap: 14px;
}
.card {
  display: flex;
  flex-direction: column;
  gap: 10px;
  min-width: 0;
  padding: 14px 16px;
  border-radius: 20px;
  background: var(--surface);
  box-shadow: var(--restingShadow);
}
.card > header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  height: 22px;
  color: var(--inkMuted);
  font-size: 12px;
  white-space: nowrap;
}
.caption {
  color: var(--inkMuted);
  font-size: 12px;
  font-weight: 700;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}
.card h3 {
  margin-top: auto;
  padding-top: 14px;
  border-top: 1px solid var(--hairline);
}
.links {
  display: flex;
  gap: 14px;
  color: var(--brand);
  font-size: 13px;
  font-weight: 600;
}
.links button:hover {
  text-decoration: underline;
}

@container (width < 850px) {
  .cards {
    grid-template-columns: minmax(290px, 1fr) minmax(0, 1fr);
  }
  .card:last-child {
    grid-column: 1 / -1;
  }
}
@container (width < 700px) {
  .masthead h1 span {
    display: none;
  }
}

@media (height < 780px) {
  .cards,
  .masthead {
    zoom: 0.9;
  }
  .bench {
    gap: 10px;
    padding-block: 10px 14px;
  }
}
