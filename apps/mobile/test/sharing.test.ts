import { eventually, moduleOf, press, see, signIn } from './support/app';
import { phone } from './support/phone';
import { hire, network, withServer } from './support/server';

withServer();

const exists = ({ uri }) => new (require('expo-file-system').File)(uri).exists;

test('a tax PDF and CSV go to the share sheet, and neither outlasts the next one or a sign-out', async () => {
  const person = await hire();
  const year = person.today.slice(0, 4);
  await signIn(person);
  await person.earns(4550, { date: person.today });
  await press('Shifts', 'tab');
  await press('Tax records');

  await press('The year’s summary, PDF');
  await eventually(() => expect(phone.shared).toHaveLength(1));
  network.intercept = (path) => path === '/reports/export' && 'cut';
  await press('Daily tip record, CSV');
  await see(/^No connection/);
  network.intercept = () => undefined;
  await press('Daily tip record, CSV');
  await eventually(() => expect(phone.shared).toHaveLength(2));

  expect(phone.shared).toEqual([
    {
      uri: expect.stringContaining(`/cache/shared/tips-yearly-${year}.pdf`),
      mimeType: 'application/pdf',
      content: expect.stringMatching(/^%PDF.*%%EOF\s*$/s),
    },
    {
      uri: expect.stringContaining(`/cache/shared/tips-daily-${year}.csv`),
      mimeType: 'text/csv',
      content: expect.stringMatching(/45\.50.*Harbor Grill/),
    },
  ]);
  expect(phone.shared.map(exists)).toEqual([false, true]);
  await moduleOf('platform/session/session').signOut();
  expect(phone.shared.map(exists)).toEqual([false, false]);
});
