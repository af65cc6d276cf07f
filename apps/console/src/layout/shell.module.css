.banners {
  position: sticky;
  top: 0;
  z-index: 10;
  margin-top: calc(-1 * var(--mantine-spacing-md));
  padding-block: var(--mantine-spacing-md);
  background: var(--console-page);

  &:empty {
    display: none;
  }
}
