.layout {
  display: grid;
  grid-template: 100dvh / clamp(188px, 16vw, 232px) minmax(0, 1fr);
  min-width: 960px;
}

.main {
  display: flex;
  flex-direction: column;
  min-height: 0;
  outline: none;
}

.skipButton {
  position: absolute;
  top: var(--mantine-spacing-sm);
  left: var(--mantine-spacing-sm);
  z-index: 1;
}

.skipButton:not(:focus) {
  transform: translateY(-200%);
}
