import { screen } from '@testing-library/react-native';

import { buildContact, buildPipelineEntry } from '@tests/support/builders';
import { enterText, pressButton, pressRadio, pressTab } from '@tests/support/interactions';
import { renderApp } from '@tests/support/renderApp';

it('adds a middle-market firm as a Target with its name, logo and 0% progress', async () => {
  await renderApp({ path: 'firms' });

  await pressRadio('Middle-market');
  await enterText('Search firms', 'audax');
  await pressButton(/^Audax Private Equity/);
  await pressButton('Add to pipeline');
  await pressButton('Back');
  await pressButton('Back');
  await pressTab('Pipeline');

  expect(
    screen.getByRole('button', { name: 'Audax Private Equity, Target, 0/7' }),
  ).toHaveTextContent(/^AP/);
  expect(screen.getByRole('progressbar', { name: 'Stage progress' })).toHaveAccessibilityValue({
    now: 0,
  });
});

it('opens the existing entry of a firm that is already in the pipeline', async () => {
  await renderApp({
    path: 'firms/kkr',
    pipelineEntries: [buildPipelineEntry({ stage: 'superday' })],
  });

  await pressButton('In your pipeline · Superday');

  expect(screen.getByText('5/7')).toBeOnTheScreen();
});

it('lists a target segment first among the firms that match a strategy', async () => {
  await renderApp({ path: 'firms', preferences: { targetCategories: ['growth'] } });

  await enterText('Search firms', 'software nyc');

  expect(screen.getAllByText(/ · \$/)[0]).toHaveTextContent(/^Growth/);
});

it('names the query and the filter when nothing matches', async () => {
  await renderApp({ path: 'firms' });

  await pressRadio('Growth');
  await enterText('Search firms', 'zebra');

  expect(screen.getByText('No firms match “zebra” in Growth.')).toBeOnTheScreen();
});

describe('finding people', () => {
  const path = 'firms/hellman-friedman';

  async function findAssociates() {
    await pressButton('Find people at this firm');
    await pressButton('Associate');
  }

  it('opens an encoded LinkedIn search', async () => {
    const { linking } = await renderApp({ path });

    await findAssociates();

    expect(linking.openedDestinations).toEqual([
      'https://www.linkedin.com/search/results/people/?keywords=%22Hellman%20%26%20Friedman%22%20Associate',
    ]);
  });

  it('says so when the phone is offline', async () => {
    await renderApp({ path, fakes: { network: 'offline' } });

    await findAssociates();

    expect(screen.getByText(/^You're offline/)).toBeOnTheScreen();
  });

  it('shows an error when the browser cannot open', async () => {
    await renderApp({ path, fakes: { externalApps: 'failure' } });

    await findAssociates();

    expect(screen.getByText("Couldn't open your browser.")).toBeOnTheScreen();
  });
});

describe("a headhunter's page", () => {
  const headhunterId = 'henkel-search-partners';
  const path = `headhunters/${headhunterId}`;

  it('labels the named funds as reported', async () => {
    await renderApp({ path });

    expect(
      screen.getByText("Reported by candidates' guides. Coverage changes, so confirm it."),
    ).toBeOnTheScreen();
  });

  it('adds a prefilled contact and lists it', async () => {
    await renderApp({ path });

    await pressButton('Add as contact');
    await enterText('Name', 'Pat Placeholder');
    await pressButton('Save');

    expect(
      screen.getByRole('button', { name: 'Pat Placeholder, Headhunter · No outreach yet' }),
    ).toBeOnTheScreen();
  });

  it("lists only the candidate's entries and contacts with that headhunter", async () => {
    await renderApp({
      path,
      pipelineEntries: [
        buildPipelineEntry({ headhunterId }),
        buildPipelineEntry({ firmId: 'tpg' }),
      ],
      contacts: [buildContact()],
    });

    expect(screen.getByRole('button', { name: /^(KKR|TPG|Sam)/ })).toHaveAccessibleName(
      'KKR, Target · 0/7',
    );
  });
});
