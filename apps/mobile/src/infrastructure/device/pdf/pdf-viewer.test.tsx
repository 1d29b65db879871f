import { render, screen } from '@testing-library/react-native';
import { PdfViewer } from './pdf-viewer';

jest.mock('react-native-pdf', () => 'Pdf');

test('a change of page is reported with the page count', () => {
  const onPageChange = jest.fn();
  render(<PdfViewer uri="file:///a.pdf" onPageChange={onPageChange} />);

  screen.root.props.onPageChanged(2, 5);

  expect(onPageChange).toHaveBeenCalledWith({ page: 2, pageCount: 5 });
});
