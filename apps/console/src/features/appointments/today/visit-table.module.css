.row {
  border-top: 1px solid var(--console-divider);

  > td {
    padding: var(--table-vertical-spacing) var(--table-horizontal-spacing);
  }

  > td:first-child {
    padding-left: var(--mantine-spacing-md);
  }
}
