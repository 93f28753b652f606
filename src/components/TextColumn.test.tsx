import { render, screen } from '@testing-library/react-native';
import { setFontScale } from '../../tests/support/fontScale';
import { TextColumn } from './TextColumn';

it('multiplies minWidth by the font scale', async () => {
  setFontScale(1.5);

  await render(<TextColumn minWidth={100}>{null}</TextColumn>);

  expect(screen.root).toHaveStyle({ flexBasis: 150 });
});
