import { fireEvent, render, screen } from '@testing-library/react-native';

import { QrScanner } from '../QrScanner';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));

test('reports the text of a QR code', () => {
  const onScan = jest.fn();
  render(<QrScanner isTorchOn={false} onScan={onScan} onError={jest.fn()} />);
  fireEvent(screen.root, 'barcodeScanned', { type: 'qr', data: 'afterme:1:id:key' });
  expect(onScan).toHaveBeenCalledWith('afterme:1:id:key');
});

test('reports a camera that cannot start', () => {
  const onError = jest.fn();
  render(<QrScanner isTorchOn={false} onScan={jest.fn()} onError={onError} />);
  fireEvent(screen.root, 'mountError', { message: 'Camera in use' });
  expect(onError).toHaveBeenCalledTimes(1);
});
