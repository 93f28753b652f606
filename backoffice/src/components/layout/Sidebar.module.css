.sidebar {
  display: flex;
  flex-direction: column;
  gap: 4px;
  overflow-y: auto;
  padding: var(--mantine-spacing-md) 12px;
  background: var(--color-inverse-surface);
  color: var(--color-on-inverse-surface);
}

.item {
  position: relative;
  display: flex;
  flex-shrink: 0;
  align-items: center;
  gap: var(--mantine-spacing-sm);
  min-height: 44px;
  padding: 0 12px;
  border-radius: var(--mantine-radius-md);
  color: inherit;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
}

.item:hover {
  background: rgb(255 255 255 / 8%);
}

.item[aria-current] {
  background: var(--mantine-color-green-7);
}

.item:focus-visible {
  outline: 2px solid var(--color-on-inverse-surface);
  outline-offset: -2px;
}

.staffMember {
  margin-top: auto;
  padding: var(--mantine-spacing-md) 12px var(--mantine-spacing-xs);
  border-top: 1px solid rgb(255 255 255 / 12%);
}
