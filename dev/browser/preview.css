/* A phone draws no focus ring around a text input. Native bundles ignore this file. */
input:focus,
textarea:focus {
  outline: none;
}
