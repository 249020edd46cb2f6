/* A phone draws no focus outline inside a text field; the field's border shows the focus. */
input:focus,
textarea:focus {
  outline: none;
}
