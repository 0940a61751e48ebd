/*
 * A phone keeps a covered screen's size. The browser gives it display: none,
 * which makes its virtualized list mount every row.
 */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

input:focus {
  outline: none;
}

.preview-tab {
  position: fixed;
  top: 0;
  left: 50%;
  padding: 0 12px;
  border: 0;
  border-radius: 0 0 8px 8px;
  background: #334155;
  color: #ffffff;
  font: 600 10px/14px system-ui;
  transform: translateX(-50%);
  cursor: pointer;
}

.preview-scrim {
  position: fixed;
  inset: 0;
  display: flex;
  align-items: flex-end;
  justify-content: center;
  background: rgb(0 0 0 / 50%);
}

.preview-dialog {
  display: flex;
  flex-direction: column;
  width: min(100%, 520px);
  max-height: 90%;
  border-radius: 16px 16px 0 0;
  background: #f2f2f7;
  color: #1c1c1e;
  font: 14px/1.4 system-ui;

  header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    padding: 12px 16px;
  }

  h2 {
    margin: 0;
    font-size: 17px;
  }

  button {
    padding: 8px 12px;
    border: 0;
    border-radius: 10px;
    background: #ffffff;
    color: #0a58ca;
    font: inherit;
    cursor: pointer;
  }

  fieldset {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    margin: 0;
    padding: 4px 0;
    border: 0;
  }

  [role="alert"] {
    color: #b91c1c;
  }

  .preview-sample {
    color: #55555a;
    text-align: left;
  }

  .preview-sample strong {
    display: block;
    color: #1c1c1e;
  }
}

.preview-dialog-body {
  display: grid;
  gap: 6px;
  overflow-y: auto;
  padding: 0 16px 16px;
}
