/* A phone draws no focus ring of its own around a field, and a touch focuses no button. */
input,
textarea {
  outline: 0 solid;
}

:focus:not(:focus-visible) {
  outline: none !important;
}
