.freeTime {
  width: 5.875rem;
  height: 1.875rem;
  justify-content: center;

  &:not([data-checked]) {
    background-color: var(--mantine-color-body);
    border-color: var(--mantine-color-default-border);
  }
}
