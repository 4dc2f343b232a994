.preview {
  display: flex;
  flex: 1;
  gap: clamp(12px, 3vw, 48px);
  align-items: center;
  justify-content: center;
  padding: 0 12px;
  background: var(--surface);
  color: var(--onSurface);
  font: 13px/20px var(--font-regular);

  h1,
  h2,
  p,
  ul {
    margin: 0;
    padding: 0;
  }

  h1 {
    font: 22px/32px var(--font-semibold);
  }

  h2,
  strong {
    font: 14px/20px var(--font-semibold);
  }

  p,
  span {
    color: var(--onSurfaceVariant);
  }

  button {
    padding: 8px 14px;
    border: 0;
    border-radius: 999px;
    background: var(--primaryContainer);
    color: var(--primary);
    font: 13px/20px var(--font-semibold);
    cursor: pointer;

    &:hover {
      filter: brightness(0.96);
    }

    &:disabled {
      opacity: 0.5;
      cursor: default;
    }
  }

  ul {
    display: grid;
    gap: 8px;
    max-height: 200px;
    overflow-y: auto;
    list-style: none;
  }

  .panel-row {
    display: grid;
    box-sizing: border-box;
    width: 100%;
    padding: 10px 14px;
    border-radius: 16px;
    background: var(--surface);
    color: inherit;
    font: inherit;
    text-align: left;
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }
}

.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  overflow: hidden;
  border: 10px solid #000;
  border-radius: 36px;
  background: var(--background);
  box-shadow:
    0 0 0 1px var(--outline),
    0 24px 48px rgb(0 0 0 / 18%);

  iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
  }
}

.phone-cover {
  position: absolute;
  inset: 0;
  display: grid;
  gap: 16px;
  place-content: center;
  background: var(--background);
}

.panel {
  display: grid;
  gap: 12px;
  width: 400px;
  max-height: calc(100vh - 28px);
  overflow-y: auto;

  header {
    padding: 0 4px 4px;
  }

  section {
    display: grid;
    gap: 10px;
    padding: 16px 20px;
    border-radius: 24px;
    background: var(--background);
  }
}

.panel-buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.panel-switches {
  display: grid;
  grid-template-columns: 1fr 1fr;

  label {
    display: flex;
    gap: 10px;
    align-items: center;
    min-height: 32px;
    cursor: pointer;
  }

  input {
    width: 34px;
    height: 20px;
    margin: 0;
    border-radius: 10px;
    appearance: none;
    cursor: inherit;
    background: radial-gradient(circle, var(--background) 7px, transparent 8px) left / 20px
      no-repeat var(--outline);
    transition: background 120ms;

    &:checked {
      background-color: var(--primary);
      background-position: right;
    }
  }
}

@media (width < 800px) {
  .preview {
    padding: 0;
  }

  .phone {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }

  .panel {
    display: none;
  }
}
