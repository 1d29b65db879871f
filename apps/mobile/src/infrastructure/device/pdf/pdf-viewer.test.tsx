import { render, screen } from '@testing-library/react-native';
import { PdfViewer } from './pdf-viewer';

jest.mock('react-native-pdf', () => 'Pdf');

test('a change of page is reported with the page count', () => {
  const onPageChange = jest.fn();
  render(<PdfViewer uri="file:///a.pdf" onLoad={jest.fn()} onPageChange={onPageChange} />);

  screen.root.props.onPageChanged(2, 5);

  expect(onPageChange).toHaveBeenCalledWith({ page: 2, pageCount: 5 });
});

test('a change of page counts as loaded, even if no load was reported', () => {
  const onLoad = jest.fn();
  render(<PdfViewer uri="file:///a.pdf" onLoad={onLoad} onPageChange={jest.fn()} />);

  screen.root.props.onPageChanged(1, 5);

  expect(onLoad).toHaveBeenCalled();
});
