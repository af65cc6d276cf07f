/* For tables of hundreds of rows, where a Mantine component per element dominates the render time. */

.detail {
  color: var(--mantine-color-dimmed);
  line-height: var(--mantine-line-height-sm);
}

.truncatedDetail {
  composes: detail;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.link {
  composes: mantine-focus-auto from global;
  color: inherit;
  font-size: var(--mantine-font-size-md);
  font-weight: 700;
  overflow-wrap: anywhere;

  &:not(:hover) {
    text-decoration: none;
  }
}

.mark {
  display: flex;
  gap: 0.25rem;
  align-items: center;
  font-weight: 600;
  line-height: var(--mantine-line-height-sm);
}
