.frame {
  container-type: inline-size;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
  /* Centres content of at most 1400px while scrollbars and borders stay at the edges. */
  --page-gutter: max(var(--mantine-spacing-lg), (100% - 1400px) / 2);
}

.header {
  padding: var(--mantine-spacing-md) var(--page-gutter);
}

.body {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--mantine-spacing-md);
  overflow-y: auto;
  padding: 0 var(--page-gutter) var(--mantine-spacing-lg);
  outline-offset: -2px;
}

.footer {
  padding: var(--mantine-spacing-md) var(--page-gutter);
  border-top: 1px solid var(--color-border);
  background: var(--mantine-color-body);
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--mantine-spacing-md);
}

@container (min-width: 740px) {
  .columns {
    grid-template-columns: minmax(0, 5fr) minmax(290px, 3fr);
  }
}
