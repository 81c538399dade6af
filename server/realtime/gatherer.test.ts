import { expect, it } from 'vitest';
import { Gatherer } from './gatherer';

it('sends what arrives during a send as one, and holds up no other subject', async () => {
  const sent: string[] = [];
  let finishFirst = () => {};
  const gatherer = new Gatherer<string>(
    (earlier, later) => earlier + later,
    async (news) => {
      sent.push(news);
      if (news === 'a') await new Promise<void>((resolve) => (finishFirst = resolve));
      return 1;
    },
  );
  gatherer.add('viral', 'a');
  await expect.poll(() => sent).toEqual(['a']);
  for (const news of 'bcd') gatherer.add('viral', news);
  gatherer.add('quiet', 'x');
  await expect.poll(() => sent).toEqual(['a', 'x']);
  finishFirst();
  await expect.poll(() => sent).toEqual(['a', 'x', 'bcd']);
});
