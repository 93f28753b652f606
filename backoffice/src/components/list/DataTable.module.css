.table th {
  color: var(--mantine-color-dimmed);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
}

.linkRow {
  position: relative;
}

.linkRow:hover,
.linkRow:focus-within {
  background: var(--color-selected-surface);
}

/* Extends the link in the first cell over the whole row. */
.rowLink::after {
  content: '';
  position: absolute;
  inset: 0;
}
