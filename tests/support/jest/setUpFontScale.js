const { setFontScale } = require('../fontScale');

// React Native's preset reports a fontScale of 2, which selects the large text layouts.
beforeEach(() => setFontScale(1));
