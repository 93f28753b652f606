body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  box-sizing: border-box;
  height: 100dvh;
  margin: 0;
  padding: 0 32px;
  overflow: hidden;
  background: #dfe8e2;
  -webkit-font-smoothing: antialiased;
}

#phone-screen {
  display: flex;
  flex: none;
  flex-direction: column;
  width: 390px;
  height: min(844px, 100dvh - 48px);
  contain: strict;
  border-radius: 46px;
  background: #f7faf8;
  box-shadow:
    0 0 0 9px #0f172a,
    0 0 0 11px #475569,
    0 24px 60px rgb(15 23 42 / 30%);
}

/* A phone draws neither scroll bar tracks nor an outline around a focused field. */
#phone-screen * {
  scrollbar-width: none;
}

#phone-screen :is(input, textarea) {
  outline: none;
}

/* A multiline TextInput grows with its text on a phone. */
#phone-screen textarea {
  field-sizing: content;
}

/* The blend mode keeps the bars legible on both light and dark screens. */
.status-bar,
.home-indicator {
  position: absolute;
  color: #fff;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 0 7% 0 9%;
  font:
    600 15px system-ui,
    sans-serif;
}

/* Generated content keeps the time out of tests' text queries. */
.status-bar::before {
  content: attr(data-time);
  flex: 1;
}

.home-indicator {
  inset: auto 32% 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

/* Keep in step with WIDE_WINDOW_QUERY in DevControls.tsx. */
@media (width < 760px) {
  body {
    padding: 0;
  }

  #phone-screen {
    width: 100%;
    height: 100%;
    border-radius: 0;
    box-shadow: none;
  }

  #dev-controls {
    display: none;
  }
}
