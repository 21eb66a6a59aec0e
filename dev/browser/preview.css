/* A browser would scroll the page in place of passing the touch to the drag gesture. */
[aria-label^='Drag to reorder'] {
  touch-action: none;
}

/* A phone draws no scroll bar beside its content. */
* {
  scrollbar-width: none;
}

/* A phone's multiline input starts at one line and grows with its text. */
textarea {
  field-sizing: content;
}
