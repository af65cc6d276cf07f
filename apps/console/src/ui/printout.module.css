@media screen {
  .printout {
    display: none;
  }
}

@media print {
  @page {
    margin: 20mm;
  }

  /* Overrides the dark scheme and the scroll lock of an open dialog. */
  :is(html, body):has(.printout) {
    overflow: visible !important;
    color-scheme: light !important;
    background: none;
  }

  body:has(> .printout) > :not(.printout) {
    display: none;
  }

  .printout > * + * {
    break-before: page;
  }
}
