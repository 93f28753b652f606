.layout {
  display: flex;
  flex: 1;
  gap: var(--mantine-spacing-md);
  min-height: 0;
  padding: 0 var(--page-gutter);
}

.side {
  display: none;
  flex-direction: column;
  gap: var(--mantine-spacing-md);
  width: clamp(270px, 36%, 360px);
  overflow-y: auto;
  padding-bottom: var(--mantine-spacing-md);
}

@container (min-width: 700px) {
  .side {
    display: flex;
  }
}

/* column-reverse anchors the scroll position to the newest message. */
.log {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  min-width: 0;
  overflow-y: auto;
  padding-bottom: var(--mantine-spacing-md);
}

.bubble {
  max-width: min(85%, 560px);
  padding: var(--mantine-spacing-sm) 14px;
  border-radius: var(--mantine-radius-lg);
}

.bubble[data-sender='patient'] {
  border-bottom-left-radius: 4px;
  background: var(--mantine-color-gray-light-hover);
}

.bubble[data-sender='pharmacy'] {
  border-bottom-right-radius: 4px;
  background: var(--mantine-color-green-7);
  color: var(--mantine-color-white);
}
