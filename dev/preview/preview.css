/* A phone draws no focus outline around a text input. */
input:focus,
textarea:focus {
  outline: none;
}

/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}
