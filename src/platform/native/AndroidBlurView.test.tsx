import { render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { AndroidBlurView } from './AndroidBlurView';

function renderBlurred(apiLevel: number): void {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  render(
    <AndroidBlurView isBlurred>
      <Text>92.1 kg</Text>
    </AndroidBlurView>,
  );
}

describe('AndroidBlurView', () => {
  it('applies the blur filter on API 31', () => {
    renderBlurred(31);

    const [content] = screen.toJSON().children;
    expect(content.props.style).toContainEqual({ filter: [{ blur: 24 }] });
  });

  it('covers the content with an opaque view on API 30', () => {
    renderBlurred(30);

    expect(screen.getByTestId('opaque-overlay')).toHaveStyle({
      backgroundColor: '#f7faf8',
    });
  });
});
