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
  background: #0f172a;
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

.status-bar {
  position: absolute;
  inset: 0 7% auto 9%;
  display: flex;
  align-items: center;
  gap: 4px;
  pointer-events: none;

  span {
    width: 16px;
    height: 16px;
  }

  .status-time {
    width: 48px;
    margin-right: auto;
  }
}

.home-indicator {
  position: absolute;
  inset: auto 32% 8px;
  height: 5px;
  border-radius: 3px;
  pointer-events: none;
}

/* StatusBar does nothing in a browser. This gives black on a light screen and white on a dark one. */
.status-bar span,
.home-indicator {
  backdrop-filter: grayscale(1) invert(1) contrast(100);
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
    background: none;
    box-shadow: none;
  }

  #dev-controls {
    display: none;
  }
}
