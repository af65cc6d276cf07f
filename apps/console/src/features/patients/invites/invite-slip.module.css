/* Black on white in both color schemes, as on paper. */
.slip {
  padding: 1.5em;
  border: 1px solid gray;
  border-radius: 12px;
  background: white;
  color: black;
  font-size: var(--mantine-font-size-sm);
  overflow-wrap: anywhere;

  & p {
    margin: 0;
  }

  @media print {
    font-size: 13pt;

    &[data-language='both'] {
      font-size: 11pt;
    }
  }
}

.practice {
  font-weight: 600;
}

.title {
  margin: 0;
  font-size: 1.35em;
}

.invite {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 1em;
  align-items: center;
  margin-block: 0.75em;
}

.code {
  font-family: var(--mantine-font-family-monospace);
  font-size: 2.4em;
  font-weight: 700;
  letter-spacing: 0.06em;
}

.translation + .translation {
  margin-top: 0.5em;
}

.columns {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 1.5em;
}

.steps {
  margin-block: 0 0.75em;
  padding-inline-start: 1.25em;
}

.notices {
  margin-top: 1em;
  padding-top: 1em;
  border-top: 1px solid gray;
}

.phone {
  white-space: nowrap;
}
