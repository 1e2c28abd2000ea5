import {
  answerPrompt,
  eventually,
  isSaved,
  launch,
  library,
  moduleOf,
  press,
  screen,
  see,
  signIn,
  type,
} from './support/app';
import { phone } from './support/phone';
import { hire, network, withServer } from './support/server';

withServer();

const expectVibrations = (...kinds) =>
  eventually(() => expect(phone.vibrations).toEqual(kinds)).then(() => (phone.vibrations = []));

test('the phone vibrates for a tab, a payout that fails and one that is made', async () => {
  await signIn(await hire());
  await press('Money', 'tab');
  await expectVibrations('tap');

  await press('Get paid early');
  await type('Amount', '50');
  network.intercept = (path) => path === '/payouts' && 503;
  await press('Confirm');
  await answerPrompt(1);
  await expectVibrations('error');

  network.intercept = () => undefined;
  await press('Confirm');
  await answerPrompt(2);
  await see('Early payout');
  await expectVibrations('success');
});

test('a new tip vibrates once, and a phone that cannot vibrate works all the same', async () => {
  const person = await hire();
  const tip = (id) => ({ id, at: new Date().toISOString(), amount: 1250 });
  const tonight = { shiftId: 'tonight', date: person.today, status: 'open' };
  await person.earns(0, tonight);
  await signIn(person);
  await person.earns(1250, { ...tonight, tips: [tip('first')] });
  await see(/^New tip/);
  await expectVibrations('success');

  phone.canVibrate = false;
  await press('Money', 'tab');
  await see('Available now');
});

/** The pull control of the screen that is on top. */
const pullControl = () =>
  screen.container.queryAll((view) => view.props.refreshControl && !library.isHiddenFromAccessibility(view)).at(-1)
    .props.refreshControl.props;

test('pulling a tab down reads it again, and spins only until the answer or the failure', async () => {
  const person = await hire();
  // With no live updates, only a pull can bring news.
  network.intercept = (path) => path === '/events' && 'cut';
  await signIn(person);
  const tabs = { Home: '/home', Shifts: '/shifts', Money: '/balance', Rules: '/rules' };

  for (const [tab, route] of Object.entries(tabs)) {
    await press(tab, 'tab');
    await eventually(() => expect(network.requests).toContain(`GET ${route}`));
    await eventually(() => expect(moduleOf('platform/query-client').queryClient.isFetching()).toBe(0));
    const answer = Promise.withResolvers();
    network.intercept = (path) => (path === '/events' ? 'cut' : path === route && answer.promise);
    phone.vibrations = [];
    await library.act(async () => void pullControl().onRefresh());
    expect([tab, pullControl().refreshing, phone.vibrations]).toEqual([tab, true, ['tap']]);

    if (tab === 'Home') await person.earns(1111);
    answer.resolve(tab === 'Rules' && 503);
    await eventually(() => expect(pullControl().refreshing).toBe(false));
    if (tab === 'Home') await see('$91.11');
  }
  await see(/^Can’t reach Tiptrack/);
});

test('a screen reader moves a widget, and the server and the next launch keep the order', async () => {
  const person = await hire();
  await signIn(person);
  const handle = (name) => screen.findByRole('button', { name: new RegExp(`^Move ${name}`) });
  const actionsOf = async (name) => (await handle(name)).props.accessibilityActions.map(({ label }) => label);
  const perform = async (name, actionName) =>
    library.fireEvent(await handle(name), 'accessibilityAction', { nativeEvent: { actionName } });

  expect(await actionsOf('Today, 1 of 5')).toEqual(['Move down']);
  expect(await actionsOf('.*, 5 of 5')).toEqual(['Move up', 'Move to the top']);
  await perform('Next payday, 4 of 5', 'moveToTop');
  await perform('Today, 2 of 5', 'moveDown');
  await perform('.*, 5 of 5', 'moveUp');
  await expectVibrations('tap', 'tap', 'tap');

  const order = ['payday', 'takeHome', 'today', 'available', 'chart'];
  await eventually(async () => expect(await person.does('read', '/layout')).toEqual({ order }));
  await eventually(() => expect(isSaved('"overview"')).toBe(true));
  network.intercept = () => 'cut';
  await launch();
  expect(await actionsOf('Next payday, 1 of 5')).toEqual(['Move down']);
});
