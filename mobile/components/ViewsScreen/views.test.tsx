import type { View } from '@family-office/core/schemas/views';
import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { router } from 'expo-router';
// Loaded ahead, so that compiling the charts on a cold cache does not eat into a test's patience.
import '@/components/ViewEditorScreen';
import {
  addMember,
  createFamily,
  currentPath,
  launchApp,
  network,
  renderApp,
  setAirplaneMode,
  type Family,
} from '@/testing/app';

const user = userEvent.setup();

const press = async (name: string | RegExp, role = 'button') =>
  void fireEvent.press(await screen.findByRole(role, { name }));
const listed = () =>
  screen.queryAllByTestId('view-row').map((row) => String(row.props.accessibilityLabel).split(', ')[0]);
const expectListed = (names: string[]) => waitFor(() => expect(listed()).toEqual(names));
const perform = (name: string, actionName: string) =>
  act(async () =>
    fireEvent(screen.getByRole('button', { name: new RegExp(`^${name},`) }), 'accessibilityAction', {
      nativeEvent: { actionName },
    }),
  );

const addView = ({ api, portfolio }: Family, name: string, widgetType: string, rest = {}) =>
  api.post<View>('/views', { portfolioId: portfolio.id, name, widgetType, ...rest });
const saved = ({ api, portfolio }: Family) => api.list<View>(`/views?portfolioId=${portfolio.id}`);
const expectSaved = (family: Family, views: Partial<View>[]) =>
  waitFor(async () => expect(await saved(family)).toMatchObject(views));

async function familyWithViews(): Promise<Family> {
  const family = await createFamily();
  await addView(family, 'Worth', 'net_worth');
  await addView(family, 'Trusts', 'net_worth', { bookmarked: true, groupBy: 'account' });
  await addView(family, 'Zürich', 'cash');
  return family;
}

/** Alpine holds 100 in equity under Northgate. Harbor holds 200 in cash, with no advisor. */
async function familyWithAccounts() {
  const family = await createFamily();
  async function addAccount(name: string, assetClass: string, marketValue: number, advisor?: string) {
    const { id } = await family.api.post('/accounts', {
      portfolioId: family.portfolio.id,
      name,
      currency: 'USD',
      advisor,
    });
    await family.api.post('/holdings', {
      accountId: id,
      name: `${name} fund`,
      assetClass,
      firstValue: { asOf: '2024-01-31', marketValue },
    });
    return id;
  }
  return {
    family,
    alpine: await addAccount('Alpine', 'equity', 100, 'Northgate'),
    harbor: await addAccount('Harbor', 'cash', 200),
  };
}

describe('the Views list', () => {
  const runHeaders = () =>
    screen.getAllByRole('heading', { name: /^(Net worth|Cash)$/ }).map((header) => header.props.children);

  test('screen-reader actions and the menu do what the gestures do, and Regroup gathers the runs', async () => {
    const impact = jest.spyOn(Haptics, 'impactAsync');
    const family = await renderApp('/views', await familyWithViews());
    await expectListed(['Worth', 'Trusts', 'Zürich']);
    expect(screen.queryByRole('button', { name: 'Regroup' })).toBeNull();

    await perform('Trusts', 'Copy');
    await perform('Zürich', 'Bookmark');
    await perform('Worth', 'Move down');
    await expectListed(['Trusts', 'Worth', 'Zürich', 'Trusts (copy)']);
    expect(runHeaders()).toEqual(['Net worth', 'Cash', 'Net worth']);
    expect(impact).toHaveBeenCalled();

    await press('Regroup');
    await expectListed(['Trusts', 'Worth', 'Trusts (copy)', 'Zürich']);
    await press('Undo');
    await expectListed(['Trusts', 'Worth', 'Zürich', 'Trusts (copy)']);
    await expectSaved(
      family,
      ['Trusts', 'Worth', 'Zürich', 'Trusts (copy)'].map((name) => ({ name })),
    );

    await press('Regroup');
    await expectListed(['Trusts', 'Worth', 'Trusts (copy)', 'Zürich']);
    await press('More for Zürich');
    await press('Move to top');
    await expectSaved(family, [
      { name: 'Zürich', bookmarked: true },
      { name: 'Trusts', bookmarked: true },
      { name: 'Worth', bookmarked: false },
      { name: 'Trusts (copy)', bookmarked: false, groupBy: 'account' },
    ]);
    expect(runHeaders()).toEqual(['Cash', 'Net worth']);
  });

  test('offline, Undo restores place and bookmark, and every edit survives a restart and reaches the server', async () => {
    const family = await renderApp('/views', await familyWithViews());
    await expectListed(['Worth', 'Trusts', 'Zürich']);
    await setAirplaneMode(true);

    await perform('Trusts', 'Delete');
    await expectListed(['Worth', 'Zürich']);
    await press('Undo');
    await expectListed(['Worth', 'Trusts', 'Zürich']);
    await perform('Zürich', 'Copy');
    await perform('Zürich \\(copy\\)', 'Move to top');
    expect(screen.getByRole('button', { name: /^Trusts,.*on Home, waiting to sync$/ })).toBeOnTheScreen();

    await launchApp('/views');
    await expectListed(['Zürich (copy)', 'Worth', 'Trusts', 'Zürich']);
    await setAirplaneMode(false);
    await expectSaved(family, [
      { name: 'Zürich (copy)' },
      { name: 'Worth' },
      { name: 'Trusts', bookmarked: true },
      { name: 'Zürich' },
    ]);
  });

  test("a viewer searches and copies other members' views, and a refused change is put back", async () => {
    const family = await familyWithViews();
    const viewer = {
      ...(await addMember(family, family.portfolio.id, 'viewer')),
      portfolio: family.portfolio,
    };
    await renderApp('/views', viewer);
    await screen.findByText('No views yet');
    await screen.findByText('From other members');
    expect(screen.queryByRole('button', { name: /^(More for|Bookmark)/ })).toBeNull();

    await press('Search');
    fireEvent.changeText(screen.getByLabelText('Search views'), 'zurich cash');
    expect(screen.queryByText('Worth')).toBeNull();
    await press('Copy Zürich');
    await expectSaved(viewer, [{ name: 'Zürich (copy)' }]);

    network.fail(403, { method: 'DELETE' });
    await perform('Zürich \\(copy\\)', 'Delete');
    await screen.findByText(/Your role does not allow this/);
    await expectListed(['Zürich (copy)']);

    fireEvent.changeText(screen.getByLabelText('Search views'), 'nothing like it');
    expect(screen.getByText('No views match')).toBeOnTheScreen();
  });

  test("when other members' views fail to load, the section says so and offers a retry", async () => {
    const family = await createFamily();
    const editor = {
      ...(await addMember(family, family.portfolio.id, 'editor')),
      portfolio: family.portfolio,
    };
    await addView(family, 'Mine', 'cash');
    await addView(editor, 'Theirs', 'cash');
    network.fail(500, { path: '/views', query: 'owner=others' });
    await renderApp('/views', family);
    await screen.findByText("Couldn't load their views");
    expect(screen.getByText('Something went wrong on the server.')).toBeOnTheScreen();
    await expectListed(['Mine']);

    network.restore();
    await press('Try again');
    await screen.findByText('Theirs');
    expect(screen.queryByText("Couldn't load their views")).toBeNull();
  });
});

test("deleting an account names the caller's views that it affects, or says that they have not loaded", async () => {
  const { family, alpine, harbor } = await familyWithAccounts();
  const editor = { ...(await addMember(family, family.portfolio.id, 'editor')), portfolio: family.portfolio };
  const [fund] = await family.api.list(`/holdings?portfolioId=${family.portfolio.id}&accountId=${alpine}`);
  await addView(family, 'Alpine alone', 'net_worth', { filters: { account: { in: [alpine] } } });
  await addView(family, 'Without the fund', 'net_worth', { filters: { holding: { notIn: [fund?.id] } } });
  await addView(family, 'Harbor alone', 'net_worth', { filters: { account: { in: [harbor] } } });
  await addView(editor, 'Theirs', 'net_worth', { filters: { account: { in: [alpine] } } });

  network.fail(500, { path: '/views' });
  await renderApp(`/data/account?id=${alpine}`, family);
  await press('Delete account');
  await screen.findByText(/Your views have not loaded/);

  network.restore();
  await launchApp('/views');
  await expectListed(['Alpine alone', 'Without the fund', 'Harbor alone']);
  await act(async () => router.push(`/data/account?id=${alpine}`));
  await screen.findByText('Alpine fund');
  await press('Delete account');
  await screen.findByText(
    /Your views “Alpine alone” and “Without the fund” name it, and will say that it is gone\.$/,
  );
});

describe('the view editor', () => {
  // A sheet hides the screen behind it from screen readers, though not from the eye.
  const behindSheet = { includeHiddenElements: true };
  const expectPreview = (text: string) =>
    waitFor(() => within(screen.getByTestId('view-preview', behindSheet)).getByText(text, behindSheet));

  test('filters come from real values with counts, the preview and the name follow, and saving returns to Views', async () => {
    const { family } = await familyWithAccounts();
    await renderApp('/views/edit', family);
    await expectPreview('$300');
    expect(screen.queryByRole('button', { name: 'Filter by category' })).toBeNull();

    await press('Filter by advisor');
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
    await screen.findByRole('checkbox', { name: 'Unassigned, 1 holding' });
    fireEvent.changeText(screen.getByLabelText('Search'), 'north');
    await waitFor(() => expect(screen.getAllByRole('checkbox').length).toBe(1));
    await press('Northgate, 1 holding', 'checkbox');
    await expectPreview('$100');
    await press('All but these', 'radio');
    await expectPreview('$200');
    await press('Show 1 holding');
    await expectPreview('Preview · 1 of 2 holdings');

    await press('Filter by asset class');
    await press('Cash, 1 holding', 'checkbox');
    await press('Show 1 holding');
    await press('Year', 'radio');
    await press('Cash', 'radio');
    await screen.findByText('The asset class filter does not apply to Cash, and will not be saved.');
    await press('Save');

    await expectListed(['Yearly cash: Not Northgate']);
    expect(currentPath()).toBe('/views');
    expect((await saved(family)).map(({ filters }) => filters)).toEqual([
      { advisor: { notIn: ['Northgate'] } },
    ]);
  });

  test('a deleted target is shown and can be removed, and leaving asks first', async () => {
    const { family, alpine, harbor } = await familyWithAccounts();
    await addView(family, 'Both', 'net_worth', {
      filters: { account: { in: [alpine, harbor] }, currency: { in: ['USD'] } },
    });
    await family.api.delete(`/accounts/${alpine}`);
    await renderApp('/views', family);
    await expectListed(['Both']);
    await perform('Both', 'Edit');

    await press(/^Account filter: Deleted account, Harbor/);
    await press(/No longer in this portfolio/, 'checkbox');
    await press('Show 1 holding');
    await press('Remove the currency filter');
    await press('Close');
    await press('Keep editing');
    expect(currentPath()).toBe('/views/edit');
    await press('Save');
    await expectSaved(family, [{ name: 'Both', version: 2 }]);
    expect((await saved(family))[0]?.filters).toEqual({ account: { in: [harbor] } });

    await waitFor(() => expect(currentPath()).toBe('/views'));
    await perform('Both', 'Edit');
    await user.type(await screen.findByLabelText('Name'), '!');
    await press('Close');
    await press('Discard');
    await waitFor(() => expect(currentPath()).toBe('/views'));
    await expectListed(['Both']);
  });

  test('a draft leads to adding a benchmark when there is none, and a damaged one is not opened wider', async () => {
    const linkTo = (draft: object) => `/views/edit?draft=${encodeURIComponent(JSON.stringify(draft))}`;
    await renderApp(linkTo({ widgetType: 'performance', filters: { acount: { in: [] } } }));
    await screen.findByText("This link can't be read");

    await act(async () => router.replace(linkTo({ widgetType: 'performance' })));
    await screen.findByText('Add the closes of an index to compare your returns with it.');
    await press('Add a benchmark');
    await waitFor(() => expect(currentPath()).toBe('/data/benchmark'));
  });
});
