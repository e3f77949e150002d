@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone has overlay scrollbars, synthesizes no bold and draws no focus ring on a text input. */
* {
  scrollbar-width: none;
  font-synthesis: none;
  text-rendering: geometricPrecision;
}

input,
textarea {
  outline: none;
}

/* A multiline input grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* A native header insets its trailing item. */
div:has(> h1[aria-level]) + div {
  min-width: max-content;
  padding-right: 16px;
}
