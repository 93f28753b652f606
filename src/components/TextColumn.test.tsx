import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { TextColumn } from './TextColumn';

it('multiplies minWidth by the font scale', async () => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.5 } });

  await render(<TextColumn minWidth={100}>{null}</TextColumn>);

  expect(screen.root).toHaveStyle({ flexBasis: 150 });
});
