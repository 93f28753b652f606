.list {
  display: flex;
  flex-direction: column;
  gap: 2px;
  margin: 0;
  padding: 0;
  list-style: none;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--mantine-spacing-xs);
  padding: var(--mantine-spacing-sm);
  border: 1px solid transparent;
  border-radius: var(--mantine-radius-md);
  color: inherit;
  text-decoration: none;
}

.row:hover {
  background: var(--color-background);
}

.row[aria-current] {
  border-color: var(--mantine-primary-color-filled);
  background: var(--color-selected-surface);
}

.row:focus-visible {
  outline: 2px solid var(--mantine-primary-color-filled);
  outline-offset: -2px;
}
