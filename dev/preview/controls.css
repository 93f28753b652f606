#dev-controls {
  --primary: #047857;
  --primary-surface: #dcfce7;
  --on-primary-surface: #065f46;
  --text-muted: #4b5668;
  --track: #eef3f0;

  flex: 0 1 1000px;
  box-sizing: border-box;
  /* A fixed height keeps the cards from moving when one of them grows. */
  height: min(100%, 1000px);
  padding: 24px 4px;
  overflow-y: auto;
  color: #0f172a;
  font:
    13px/18px Literata-Regular,
    serif;

  :is(h1, h2, p, ul, fieldset, legend) {
    margin: 0;
    padding: 0;
    border: 0;
  }

  h1 {
    font: 22px/29px Literata-Bold;
  }

  h2 {
    display: flex;
    align-items: center;
    gap: 8px;
    font: 15px/21px Literata-SemiBold;
  }

  strong {
    font: 13px/18px Literata-SemiBold;
  }

  :is(p, legend, small) {
    color: var(--text-muted);
    font-size: 12px;
  }

  :is(button, input) {
    box-sizing: border-box;
    min-width: 0;
    min-height: 32px;
    padding: 4px 10px;
    border-radius: 10px;
    color: inherit;
    font: inherit;
  }

  input {
    flex: 1;
    border: 1px solid #84928a;
  }

  a {
    color: var(--on-primary-surface);
  }

  button {
    border: 0;
    background: var(--primary-surface);
    color: var(--on-primary-surface);
    font: 12px/16px Literata-SemiBold;
    cursor: pointer;

    &:hover {
      filter: brightness(0.96);
    }
  }

  :focus-visible {
    outline: 2px solid var(--primary);
    outline-offset: 1px;
  }

  .control-cards {
    margin-top: 14px;
    columns: 290px;
    column-gap: 12px;
  }

  .control-card {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 8px;
    margin-bottom: 12px;
    padding: 14px;
    border-radius: 16px;
    background: #fff;
    break-inside: avoid;
  }

  .control-row {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
  }

  .control-list-item {
    display: grid;
    width: 100%;
    padding: 5px 10px;
    background: #fff;
    color: inherit;
    font: inherit;
    text-align: left;

    &[aria-pressed='true'] {
      background: var(--primary-surface);
    }
  }

  .choices {
    display: flex;
    margin-top: 3px;
    padding: 2px;
    border-radius: 12px;
    background: var(--track);

    button {
      flex: auto;
      min-height: 28px;
      padding: 4px 6px;
      background: var(--track);
    }

    [aria-pressed='true'] {
      background: var(--primary);
      color: #fff;
    }
  }

  [role='alert'] {
    color: #b91c1c;
  }
}
