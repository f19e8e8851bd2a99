import { fireEvent, render, screen } from '@testing-library/react-native';
import Overlay from '../../src/components/Overlay';
import { advanceTime } from '../support/app';

// The preset's mock of Modal does not wait for the native dismissal.
jest.unmock('react-native/Libraries/Modal/Modal');

it('calls onHidden only after iOS has dismissed the modal', async () => {
  const onHidden = jest.fn();
  const props = { label: 'Menu', placement: 'right', onClose() {}, onHidden };
  render(<Overlay {...props} isVisible />);
  await advanceTime();

  screen.rerender(<Overlay {...props} isVisible={false} />);
  await advanceTime();
  expect(onHidden).not.toHaveBeenCalled();

  fireEvent(screen.UNSAFE_getByType('RCTModalHostView'), 'dismiss');
  expect(onHidden).toHaveBeenCalledTimes(1);
});
