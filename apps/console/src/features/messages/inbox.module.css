/* The inbox fills the space below the banners, and each pane scrolls by itself. */
main:has(> .page) {
  display: flex;
  flex-direction: column;
  height: 100dvh;
}

.page {
  display: grid;
  flex: 1;
  grid-template: auto minmax(0, 1fr) / minmax(14rem, 1fr) minmax(20rem, 2fr);
  gap: var(--mantine-spacing-md);
  min-height: 32rem;
}

.threadLink {
  display: block;
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
  color: inherit;
  text-decoration: none;
  outline-offset: -4px;

  li + li > & {
    border-top: 1px solid var(--console-divider);
  }

  &:hover {
    background: var(--console-page);
  }

  &[aria-current] {
    background: var(--mantine-color-teal-light);
  }
}

/* A reversed column starts at its end, and keeps its position when earlier messages load. */
.history {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  padding: var(--mantine-spacing-md);
  overflow-y: auto;
  border-block: 1px solid var(--console-divider);
  outline-offset: -2px;
}

.bubble {
  max-width: min(85%, 40rem);
  padding: 0.5rem var(--mantine-spacing-sm);
  border-radius: 12px;
  background: var(--mantine-color-gray-light);
  overflow-wrap: anywhere;
  white-space: pre-wrap;

  &[data-sender='staff'] {
    background: var(--mantine-color-teal-light);
  }

  &[data-emergency] {
    background: var(--mantine-color-red-light);
  }

  &[data-kind='retracted'] {
    border: 1px dashed var(--mantine-color-default-border);
    background: none;
    color: var(--mantine-color-dimmed);
    text-decoration: line-through;
  }
}
