.control-panel {
  display: grid;
  gap: 10px;
  width: 340px;
  max-height: 100dvh;
  padding-block: 16px;
  overflow-y: auto;
  scrollbar-width: thin;
  color: var(--text);
  font-size: 13px;

  h1,
  h2,
  p {
    margin: 0;
  }

  h1 {
    font:
      22px Inter-Bold,
      sans-serif;
  }

  h2 {
    font:
      13px Inter-SemiBold,
      sans-serif;
  }

  p,
  label {
    color: var(--text-secondary);
  }

  section {
    display: grid;
    gap: 6px;
    padding: 12px 16px;
    border-radius: 20px;
    background: var(--surface);
  }

  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 28px;
  }

  button,
  select,
  input {
    height: 30px;
    padding-inline: 10px;
    border-radius: 15px;
  }

  select,
  input {
    background: var(--surface-muted);
    color: var(--text);
  }

  select {
    width: 170px;
  }

  button {
    background: var(--accent-subtle);
    color: var(--accent);
    font-family: Inter-Medium, sans-serif;
  }

  button:hover {
    filter: brightness(0.96);
  }

  button:disabled {
    background: var(--surface-muted);
    color: var(--text-secondary);
    cursor: default;
  }

  .button-row {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
  }

  .button-row > * {
    flex: auto;
  }

  > .button-row button {
    background: var(--surface);
  }

  [role='switch'] {
    width: 40px;
    height: 24px;
    margin: 0;
    appearance: none;
    background: radial-gradient(circle, #fff 9px, transparent 10px) 0 / 24px no-repeat #8684a8;
    transition: background 150ms;
  }

  [role='switch']:checked {
    background-color: var(--accent);
    background-position: 100%;
  }
}
