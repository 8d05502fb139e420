.home-screen {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 10px;
  background: linear-gradient(160deg, #2b1b5e, #0b2f57);
  color: #fff;

  img {
    width: 68px;
  }
}

.notification-list {
  position: absolute;
  inset: 0 0 auto;
  display: grid;
  gap: 8px;
  max-height: 55%;
  padding: 8px 10px 14px;
  overflow-y: auto;
  scrollbar-width: none;
}

.notification-count {
  position: absolute;
  top: 0;
  inset-inline: 0;
  width: fit-content;
  margin-inline: auto;
  padding: 5px 10px;
  border-radius: 12px;
  background: #000;
  color: #fff;
  font-size: 11px;
}

#system-ui:has(.status-bar) {
  .notification-list {
    top: 46px;
  }

  .notification-count {
    top: 15px;
  }
}

.notification {
  position: relative;
  border-radius: 22px;
  background: var(--surface);
  box-shadow: 0 3px 10px #0004;
  color: var(--text);

  footer {
    display: flex;
    border-top: 1px solid var(--surface-muted);
  }

  footer button {
    flex: 1;
    min-height: 44px;
    color: var(--accent);
    font-family: Inter-SemiBold, sans-serif;
  }
}

.notification-content {
  display: grid;
  grid-template-columns: 38px 1fr;
  gap: 2px 12px;
  width: 100%;
  padding: 14px;
  padding-inline-end: 44px;
  text-align: start;
  white-space: pre-line;
  overflow-wrap: anywhere;

  img {
    grid-row: span 2;
  }

  strong {
    font:
      15px Inter-SemiBold,
      sans-serif;
  }
}

.notification-dismiss {
  position: absolute;
  top: 0;
  inset-inline-end: 0;
  width: 44px;
  height: 44px;
  color: var(--text-secondary);
  font-size: 20px;
}

.system-dialog {
  position: absolute;
  inset: 0;
  display: grid;
  align-items: end;
  background: #12102b80;
  color: var(--text);
  font-size: 16px;
  text-align: center;

  form {
    display: grid;
    gap: 20px;
    padding: 24px 20px 36px;
    border-radius: 28px 28px 0 0;
    background: var(--surface);
  }

  h2,
  p {
    margin: 0;
  }

  h2 {
    font:
      18px Inter-SemiBold,
      sans-serif;
  }

  input {
    width: 100%;
    padding: 18px 20px;
    border-radius: 20px;
    outline: none;
    background: var(--surface-muted);
    font-size: 26px;
  }

  footer {
    display: flex;
    gap: 12px;
  }

  button {
    flex: 1;
    min-height: 52px;
    border-radius: 26px;
    background: var(--surface-muted);
    font-family: Inter-SemiBold, sans-serif;
  }

  button[type='submit'] {
    background: var(--accent);
    color: var(--surface);
  }
}
