import { screen } from '@testing-library/react-native';

import { buildPipelineEntry, TOMORROW } from '@tests/support/builders';
import { renderApp } from '@tests/support/renderApp';

const ENTRY_WITH_FOLLOW_UP = buildPipelineEntry({ followUpAt: TOMORROW });

describe('a tap on a reminder that launches the app', () => {
  const launchTap = { type: 'entry', id: 'firm-kkr' } as const;

  it('opens its record', async () => {
    await renderApp({ launchTap, pipelineEntries: [ENTRY_WITH_FOLLOW_UP] });

    expect(await screen.findByRole('heading', { name: 'KKR' })).toBeOnTheScreen();
  });

  it('opens Pipeline if the record is gone', async () => {
    await renderApp({ launchTap });

    expect(screen.getByRole('tab', { name: 'Pipeline' })).toBeSelected();
  });
});
