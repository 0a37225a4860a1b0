import { act, render, screen } from '@testing-library/react-native';

import { Banner } from '../Banner';

it('has no string as a direct child, which a native View cannot render', async () => {
  render(<Banner tone="info" icon="alarm-outline" title="Follow up" />);
  // The icon sets state once its font has loaded.
  await act(async () => undefined);

  expect(screen.root.children.filter((child: unknown) => typeof child === 'string')).toEqual([]);
});
