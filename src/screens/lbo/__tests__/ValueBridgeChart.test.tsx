import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildAssumptions } from '@/domain/lbo/__tests__/lboFixtures';
import { buildValueBridgeBars } from '@/domain/lbo/solution/buildValueBridgeBars';
import { ValueBridgeChart } from '@/screens/lbo/ValueBridgeChart';

describe('ValueBridgeChart', () => {
  it.each([1, 2])('shows a decrease with its sign at font scale %d', (fontScale) => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

    render(<ValueBridgeChart bars={buildValueBridgeBars(buildAssumptions({ exitMultiple: 8 }))} />);

    expect(screen.getByText('−300')).toBeOnTheScreen();
  });
});
