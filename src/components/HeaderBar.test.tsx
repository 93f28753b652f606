import { render, screen } from '@testing-library/react-native';
import { AppText } from './AppText';
import { HeaderBar } from './HeaderBar';

it.each([
  ['Title', 1.4],
  ['Content', 2],
])('limits the font scale of "%s" to %d', async (text, maxFontScale) => {
  await render(
    <>
      <HeaderBar>
        <AppText>Title</AppText>
      </HeaderBar>
      <AppText>Content</AppText>
    </>,
  );

  expect(screen.getByText(text)).toHaveProp(
    'maxFontSizeMultiplier',
    maxFontScale,
  );
});
