.layout {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / clamp(280px, 24vw, 380px) minmax(0, 1fr);
  min-height: 0;
}

.queue {
  display: flex;
  flex-direction: column;
  border-right: 1px solid var(--color-border);
  background: var(--mantine-color-body);
}

.rows {
  display: flex;
  flex: 1;
  flex-direction: column;
  overflow-y: auto;
  padding: 0 var(--mantine-spacing-md) var(--mantine-spacing-md);
}
