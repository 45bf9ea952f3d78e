:root {
  --header: #0b4357;
  --text: #10242c;
  --text-muted: #52646c;
  --border: #dce4e7;
  --control-border: #7d8f97;
  --track: #e8edef;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-wrap: wrap;
  place-content: center;
  align-items: flex-start;
  gap: 24px 48px;
  min-height: 100vh;
  padding: 16px;
  background: #d5dde0;
  color: var(--text);
  font:
    14px/20px -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
}

.phone {
  position: relative;
  flex: none;
  overflow: hidden;
  border: 10px solid var(--text);
  border-radius: 36px;
  background: var(--header);
  box-shadow: 0 16px 40px rgb(16 36 44 / 25%);

  iframe {
    display: block;
    border: 0;
  }
}

body:has([name='background']:checked) .phone::after {
  content: 'The app is in the background';
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: rgb(16 36 44 / 85%);
  color: white;
  font-size: 17px;
}

#panel {
  display: grid;
  gap: 12px;
  width: 480px;
  max-width: 100%;
}

h1 {
  color: var(--header);
  font-size: 24px;
  line-height: 36px;
}

section {
  display: grid;
  gap: 14px;
  padding: 16px;
  border-radius: 12px;
  background: white;
}

h2 {
  color: var(--text-muted);
  font-size: 13px;
  font-weight: 500;
  text-transform: uppercase;
}

dl {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 4px 16px;
}

dd {
  font-family: ui-monospace, monospace;
  user-select: all;
}

.field {
  display: grid;
  gap: 6px;

  p {
    color: var(--text-muted);
  }
}

.field label,
legend,
dt {
  padding: 0;
  font-weight: 500;
}

select {
  height: 40px;
  padding: 0 10px;
  border: 1px solid var(--control-border);
  border-radius: 10px;
  background: white;
  color: inherit;
  font: inherit;
}

fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}

.segments {
  display: flex;
  margin-top: 6px;
  padding: 3px;
  border-radius: 10px;
  background: var(--track);

  label {
    position: relative;
    flex: auto;
    padding: 7px 8px;
    border-radius: 8px;
    text-align: center;
  }

  label:has(:checked) {
    background: var(--header);
    color: white;
  }

  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    border-radius: inherit;
    appearance: none;
    cursor: pointer;
  }
}

.switches {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(210px, 1fr));
  gap: 12px 8px;

  label {
    display: flex;
    align-items: center;
    gap: 8px;
    cursor: pointer;
  }

  input {
    flex: none;
    width: 36px;
    height: 22px;
    border-radius: 11px;
    background: radial-gradient(circle, white 8px, transparent 8.5px) left / 22px no-repeat;
    background-color: var(--control-border);
    transition: background 120ms;
    appearance: none;
    cursor: inherit;
  }

  input:checked {
    background-color: var(--header);
    background-position: right;
  }
}

.signal {
  display: flex;
  justify-content: space-between;
  align-items: center;
  padding-top: 12px;
  border-top: 1px solid var(--border);
  color: var(--text-muted);

  output {
    padding: 2px 12px;
    border-radius: 12px;
    background: var(--track);
    color: var(--text);
    text-transform: capitalize;
  }

  [data-signal='pass'] {
    background: #e1f4e8;
    color: #14703f;
  }

  [data-signal='fail'] {
    background: #fce8e6;
    color: #b3261e;
  }
}
