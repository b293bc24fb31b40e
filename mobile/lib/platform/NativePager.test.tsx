import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import PagerView from 'react-native-pager-view';
import { NativePager } from './NativePager';

function renderPager(initialProps) {
  const onIndexChange = jest.fn();
  const createPager = (props) => (
    <NativePager
      pageCount={100}
      onIndexChange={onIndexChange}
      renderPage={(index) => <Text>page {index}</Text>}
      {...initialProps}
      {...props}
    />
  );
  render(createPager());
  const pagerView = screen.UNSAFE_getByType(PagerView);
  return {
    onIndexChange,
    pagerView,
    setPage: jest.spyOn(pagerView.instance, 'setPage').mockImplementation(() => undefined),
    updateProps: (props) => screen.rerender(createPager(props)),
    selectPage: (position) =>
      fireEvent(screen.getByTestId('native-pager'), 'pageSelected', { nativeEvent: { position } }),
  };
}

describe.each(['rtl', 'ltr'])('%s', (direction) => {
  test('no page exists beyond the gate, and only neighbours are rendered', () => {
    const { pagerView, updateProps } = renderPager({ direction, index: 50, lastReachableIndex: 50 });
    expect(pagerView.props).toMatchObject({ layoutDirection: direction, initialPage: 50 });
    expect(pagerView.props.children).toHaveLength(51);
    updateProps({ lastReachableIndex: 51 });
    expect(screen.getAllByText(/page/, { includeHiddenElements: true })).toHaveLength(3);
    expect(screen.getByText(/page/)).toHaveTextContent('page 50');
  });

  test('Next moves exactly one page, and its own event is not a second move', () => {
    const { setPage, onIndexChange, updateProps, selectPage } = renderPager({
      direction,
      index: 0,
      lastReachableIndex: 1,
    });
    updateProps({ index: 1 });
    selectPage(1);
    expect(setPage.mock.calls).toEqual([[1]]);
    expect(onIndexChange).not.toHaveBeenCalled();
  });

  test('a swipe reports one move and is not repeated as a command', () => {
    const { setPage, onIndexChange, updateProps, selectPage } = renderPager({
      direction,
      index: 0,
      lastReachableIndex: 1,
    });
    selectPage(1);
    updateProps({ index: 1 });
    expect(onIndexChange.mock.calls).toEqual([[1]]);
    expect(setPage).not.toHaveBeenCalled();
  });
});
