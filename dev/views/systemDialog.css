.system-dialog {
  box-sizing: border-box;
  width: 328px;
  padding: 24px;
  border: 1px solid var(--divider);
  border-radius: 28px;
  background: var(--background);
  color: var(--onSurface);

  &::backdrop {
    background: var(--scrim);
  }

  form {
    display: grid;
    gap: 16px;
  }

  h2 {
    margin: 0;
    font: 18px/26px var(--font-semibold);
  }

  p {
    margin: 0;
    color: var(--onSurfaceVariant);
    font: 14px/20px var(--font-regular);
  }

  input {
    box-sizing: border-box;
    width: 100%;
    height: 56px;
    padding: 0 16px;
    border: 1px solid var(--outline);
    border-radius: 16px;
    background: var(--surface);
    color: inherit;
    font: 20px var(--font-medium);
  }

  button {
    flex: 1;
    min-height: 48px;
    border: 0;
    border-radius: 999px;
    background: var(--primaryContainer);
    color: var(--primary);
    font: 16px var(--font-semibold);
    cursor: pointer;
  }

  button[type="submit"] {
    background: var(--primary);
    color: var(--onPrimary);
  }

  :focus-visible,
  input:focus-within {
    outline: 2px solid var(--primary);
    outline-offset: -1px;
  }
}

.system-dialog-actions {
  display: flex;
  gap: 12px;
  margin-top: 4px;
}
