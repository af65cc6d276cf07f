/* Each command keeps its column when another is absent. */
.actions {
  display: grid;
  grid-template-columns: 6.5rem 5rem auto;
  gap: 0.25rem;

  &[data-busy='true'] {
    opacity: 0.6;
  }
}
