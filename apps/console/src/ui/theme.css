/* What Mantine's theme object cannot express. The colors come from theme.ts. */

body {
  background: var(--console-page);
  overflow-wrap: break-word;
}

:root
  :is(
    .mantine-Paper-root,
    .mantine-Popover-dropdown,
    .mantine-Menu-dropdown,
    .mantine-Notification-root
  ) {
  background-color: var(--mantine-color-body);
  border-color: var(--console-divider);
}

:root .mantine-Input-wrapper[data-variant='default'] {
  --input-bg: var(--mantine-color-body);

  &:not([data-error]) {
    --input-bd: var(--mantine-color-default-border);
  }
}

:root :is(.mantine-Radio-radio, .mantine-Checkbox-input):not(:checked, :disabled) {
  border-color: var(--mantine-color-default-border);
}

:root :is(.mantine-Checkbox-input, .mantine-Radio-radio):not(:checked, :disabled, [data-error]) {
  background-color: transparent;
  border-color: var(--mantine-color-default-border);
}

:root :is(.mantine-InputWrapper-description, .mantine-InputWrapper-error) {
  font-size: var(--mantine-font-size-xs);
}

/* Containers that useFocusRecovery focuses. */
:is(tr, table, article, section, main):focus-visible {
  outline: 2px solid var(--mantine-primary-color-filled);
  outline-offset: -2px;
}

.mantine-Input-input:focus-within {
  outline: 1px solid var(--input-bd);
}

/* Filled colors are light in the dark scheme, so their content takes the card's color. */
.mantine-Button-root:is(:not([data-variant]), [data-variant='filled']):not(
    :disabled,
    [data-disabled]
  ),
.mantine-Badge-root[data-variant='filled'],
.mantine-Alert-root[data-variant='filled'],
.mantine-Checkbox-icon,
.mantine-Radio-icon {
  color: var(--mantine-color-body);
}

:root :is(.mantine-Alert-message, .mantine-Notification-description) {
  color: inherit;
}

.mantine-Badge-root {
  min-width: max-content;
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  letter-spacing: 0;
  text-transform: none;
}

.mantine-Modal-title {
  font-size: var(--mantine-h2-font-size);
  font-weight: 700;
  line-height: 1.3;
  overflow-wrap: anywhere;
}

.mantine-NavLink-root {
  min-height: 2.75rem;
  border-radius: var(--mantine-radius-md);
  font-weight: 600;
}

:root .mantine-Table-table {
  --table-border-color: var(--console-divider);
  --table-hover-color: var(--console-page);
}

.mantine-Table-thead .mantine-Table-th {
  color: var(--mantine-color-dimmed);
  font-weight: 600;
}

:root .mantine-AppShell-navbar {
  border-color: var(--console-divider);
  overflow-y: auto;
}
