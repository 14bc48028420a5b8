/* A wide window shows the app at phone width. The transform keeps sheets and dialogs inside it. */
@media (min-width: 520px) {
  html {
    background: #020b08;
  }
  html body {
    width: 390px;
    margin: 0 auto;
    transform: translateZ(0);
  }
}

.system-sheet {
  position: fixed;
  inset: auto 12px 12px;
  z-index: 100000;
  padding: 12px 16px;
  border-radius: 16px;
  background: #2c2c2e;
  color: #fff;
  font:
    14px/1.4 system-ui,
    sans-serif;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
  pointer-events: none;
}

/* A multiline field grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}
