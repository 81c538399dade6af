import { expectAccessible } from './support/accessibility';
import { named, say } from './support/chat';
import { north } from './support/City';
import { expect, test } from './support/fixtures';

test("a flag reaches the queue, and a moderator's hide, restore and merge reach an open chat", async ({
  city,
  spot,
  openApp,
}) => {
  const line = await city.createLine(spot, { title: 'Bagel window' });
  const original = await city.createLine(north(spot, 100), { title: 'Sunday bagels' });
  const spammer = await named(city, 'Spammer');
  await say(city, spammer, line, 'Cheap watches');
  await say(city, await city.person(), original, 'Sesame is gone');
  const reader = await openApp({ as: await city.person(), path: `line/${line.id}/chat` });

  await reader.press("Options for Spammer's message");
  await reader.choose('Spam');
  await expectAccessible(reader.page);
  await reader.press('Send flag');
  await expect(reader.text(/^Flagged/)).toBeVisible();
  const duplicate = { targetType: 'line', targetId: line.id, reason: 'duplicate' };
  await city.call('POST /flags', spammer, duplicate);

  const moderator = await openApp({ as: await city.moderator(), path: 'moderation' });
  const row = (text: string) => moderator.byId('case').filter({ hasText: text });
  await expect(row('Cheap watches')).toHaveText(/1flag.*Message by SpammerSpam \(1\)/);
  await expectAccessible(moderator.page);
  await row('Cheap watches').click();
  await moderator.press('Hide message');
  await moderator.press('Hide');
  await expect(reader.text('No messages yet')).toBeVisible();
  await expect(row('Cheap watches')).toHaveCount(0);

  await moderator.choose('Hidden');
  await row('Cheap watches').click();
  await moderator.press('Restore message');
  await expect(reader.text('Cheap watches')).toBeVisible();

  await moderator.choose('Pending');
  await row('Bagel window').click();
  await moderator.press('Merge into another line');
  await moderator.press(/^Sunday bagels/);
  await moderator.press('Merge');
  await expect(reader.page.getByRole('heading', { name: 'Sunday bagels' })).toBeVisible();
  await expect(reader.byId('message')).toHaveText([/Sesame is gone/, /Cheap watches/]);
  await say(city, spammer, original, 'Still here');
  await expect(reader.text('Still here')).toBeVisible();
});

test('blocking someone hides their messages until they are unblocked', async ({
  city,
  spot,
  openApp,
}) => {
  const line = await city.createLine(spot);
  const [pest, ana] = [await named(city, 'Pest'), await named(city, 'Ana')];
  await say(city, pest, line, 'Hey you');
  const app = await openApp({ as: await city.person(), path: `line/${line.id}/chat` });
  await app.press("Options for Pest's message");
  await app.press('Block Pest');
  await app.press('Block');
  await expect(app.text('No messages yet')).toBeVisible();
  await say(city, pest, line, 'Hey again');
  await say(city, ana, line, 'Ten minutes');
  await expect(app.byId('message')).toHaveText([/Ten minutes/]);

  await app.page.goto('blocked');
  await expect(app.text('Pest')).toBeVisible();
  await expectAccessible(app.page);
  await app.press('Unblock Pest');
  await expect(app.text('Nobody is blocked')).toBeVisible();
  await app.page.goto(`line/${line.id}/chat`);
  await expect(app.byId('message')).toHaveCount(3);
});
