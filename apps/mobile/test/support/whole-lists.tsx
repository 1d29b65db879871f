import { FlatList } from 'react-native';

/** A list draws further rows only as it scrolls, and nothing scrolls in a test. */
export function drawWholeLists() {
  const { render } = FlatList.prototype;
  jest.spyOn(FlatList.prototype, 'render').mockImplementation(function renderWhole() {
    const list = render.call(this);
    return <list.type {...list.props} initialNumToRender={100} />;
  });
}
