import * as React from 'react';
import { act, create } from 'react-test-renderer';
import { expect, test, vi } from 'vitest';
import { tapTargetsView } from './TapTargetsInput';

vi.mock('react-native', () => ({ useWindowDimensions: () => ({ width: 360, height: 640 }) }));
vi.mock('@/components/layout/DirectionView', () => ({ DirectionView: 'View' }));
vi.mock('@/components/ui/MediaImage', () => ({ MediaImage: 'MediaImage' }));
vi.mock('@/components/ui/Text', () => ({ Text: 'Text' }));
vi.mock('@/components/ui/View', () => ({ View: 'View' }));
vi.mock('@/lib/haptics', () => ({ playHaptic: vi.fn() }));
vi.mock('@/lib/hooks/use-translation', () => ({ useTranslation: () => ({ t: (key) => key }) }));
vi.mock('@/lib/sync/hooks', () => ({ useSyncStatus: () => ({ isOnline: false }) }));
vi.mock('../../content/picture/PictureLabel', () => ({ PictureLabel: 'PictureLabel' }));
vi.mock('../../content/picture/RegionTargets', () => ({ RegionTargets: 'RegionTargets' }));
vi.mock('../../content/picture/ShapeLayer', () => ({ ShapeLayer: 'ShapeLayer' }));
vi.mock('../multiple-choice/OptionGrid', () => ({ OptionGrid: 'OptionGrid' }));
vi.mock('./TextTargets', () => ({ TextTargets: 'TextTargets' }));
vi.stubGlobal('React', React);
vi.stubGlobal('IS_REACT_ACT_ENVIRONMENT', true);

function renderInput(picture) {
  const onChange = vi.fn();
  const question = {
    layout: 'regions',
    picture,
    targets: [{ id: '1' }, { id: '2' }],
    correctTargetIds: ['2'],
  };
  const props = { question, seed: '', draft: { targetIds: [] }, incorrectItemIds: [], onChange };
  let renderer;
  act(() => void (renderer = create(React.createElement(tapTargetsView.Input, props))));
  return { onChange, findElements: (type) => renderer.root.findAllByType(type) };
}

test('the regions are answered as cards while an image of the picture fails to load', () => {
  const emoji = { '🍎': { image: '/media/apple.webp', name: 'تفاحة' } };
  const { onChange, findElements } = renderInput({ source: '🍎 🍎🍎', emoji });
  expect(findElements('OptionGrid')).toHaveLength(0);

  act(() => findElements('MediaImage')[0].props.onError());
  expect(findElements('RegionTargets')).toHaveLength(0);
  findElements('OptionGrid')[0].props.onPress('2');
  expect(onChange).toHaveBeenCalledWith({ targetIds: ['2'] });

  act(() => findElements('MediaImage')[0].props.onLoad());
  expect(findElements('OptionGrid')).toHaveLength(0);
  expect(findElements('RegionTargets')).toHaveLength(1);
});

test('the regions of a picture that cannot be drawn are answered as cards', () => {
  const { findElements } = renderInput({ source: 'clock 3:00 hologram' });
  expect(findElements('OptionGrid')).toHaveLength(1);
});
