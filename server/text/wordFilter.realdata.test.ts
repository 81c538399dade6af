import { expect, it } from 'vitest';
import { importTask } from '../features/places/import/importTasks';
import { cityFiles } from '../features/places/testing/cityFiles';
import { useCity } from '../testing/testCity';
import { ruling } from './testing/ruling';

const city = useCity();

it("refuses under 1 in 5,000 of the city's place names and addresses, typed as titles", async () => {
  await importTask.run(city.context, { paths: cityFiles(), columns: {} }, () => undefined);
  const places = city.context.places.all();

  for (const field of ['name', 'address'] as const) {
    const titles = [...new Set(places.map((place) => place[field]))];
    const ruled = (outcome: string) => titles.filter((title) => ruling({ title }) === outcome);
    const [refused, reviewed] = [ruled('refused'), ruled('reviewed')];
    console.log(
      `${field}: ${titles.length}, refused ${refused.length}, reviewed ${reviewed.length}`,
    );
    expect(titles.length).toBeGreaterThan(20_000);
    expect(refused.length, refused.join('; ')).toBeLessThan(titles.length / 5000);
    expect(reviewed.length).toBeLessThan(titles.length / 1000);
  }
});
