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
  test('completed steps and follow-ups never change the number of children, and only neighbours render', () => {
    const { pagerView, updateProps } = renderPager({ direction, index: 50, lastReachableIndex: 50 });
    expect(pagerView.props).toMatchObject({ layoutDirection: direction, initialPage: 50 });
    const childCount = pagerView.props.children.length;
    expect(screen.getAllByText(/page/, { includeHiddenElements: true })).toHaveLength(2);
    updateProps({ lastReachableIndex: 51, pageCount: 102 });
    expect(pagerView.props.children).toHaveLength(childCount);
    expect(screen.getAllByText(/page/, { includeHiddenElements: true })).toHaveLength(3);
    expect(screen.getByText(/page/)).toHaveTextContent('page 50');
  });

  test('a swipe past the gate springs back once the finger lifts', () => {
    const { setPage, onIndexChange, selectPage } = renderPager({
      direction,
      index: 3,
      lastReachableIndex: 3,
    });
    const setScrollState = (pageScrollState) =>
      fireEvent(screen.getByTestId('native-pager'), 'pageScrollStateChanged', {
        nativeEvent: { pageScrollState },
      });
    setScrollState('dragging');
    selectPage(4);
    expect(setPage).not.toHaveBeenCalled();
    setScrollState('settling');
    expect(setPage.mock.calls).toEqual([[3]]);
    expect(onIndexChange).not.toHaveBeenCalled();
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
