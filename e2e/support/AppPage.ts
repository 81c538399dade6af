import { expect, type Locator, type Page } from '@playwright/test';
import type { Point } from '../../core/rules/geo';
import type { PinBand } from '../../core/rules/waitBand';
import { newEmail } from './City';
import type { ServerProcess } from './ServerProcess';

interface LineForm {
  title: string;
  category?: string;
  waitMin?: number;
}

/** The steps a user takes in one browser. Screens left under the current one are never matched. */
export class AppPage {
  constructor(
    readonly page: Page,
    private readonly server: ServerProcess,
  ) {}

  button(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  text(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  field(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  byId(testId: string | RegExp): Locator {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  press(name: string | RegExp): Promise<void> {
    return this.button(name).click();
  }

  choose(name: string): Promise<void> {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  openTab(name: string): Promise<void> {
    return this.page.getByRole('tab', { name }).click();
  }

  pin({ id }: { id: string }): Locator {
    return this.byId(`pin-${id}`);
  }

  async expectPin(line: { id: string }, band: PinBand, words: string | RegExp): Promise<void> {
    await expect(this.pin(line).getByTestId(`bullet-${band}`)).toHaveText(words);
  }

  async openDetails(line: { id: string }): Promise<void> {
    await this.pin(line).click();
    await this.press('Details');
  }

  /** The id of the line whose detail is open. */
  async openLineId(): Promise<{ id: string }> {
    await this.page.waitForURL(/\/app\/line\//);
    return { id: this.page.url().split('/').at(-1)! };
  }

  /** Completes the Sign-in screen, which must be open. */
  async signIn(email = newEmail()): Promise<void> {
    await this.field('E-mail').fill(email);
    await this.press('Send code');
    await this.field('Code').fill(await this.server.signInCode(email));
  }

  async choosePlace(name: string): Promise<void> {
    await this.field('Where is it?').fill(name);
    await this.page
      .getByRole('button', { name: `${name}, ` })
      .first()
      .click();
  }

  /** Drops the pin where the user stands. */
  async dropPin(name: string): Promise<void> {
    await expect(this.text('Starts where you stand')).toBeVisible();
    await this.press('Drop a pin');
    await this.field('Name of the place').fill(name);
  }

  async submitLine({ title, category = 'Food', waitMin = 30 }: LineForm): Promise<void> {
    await this.field('What is it for?').fill(title);
    await this.choose(category);
    await this.choose(`${waitMin} min`);
    await this.press('Create line');
  }

  /** From a pin's card or Line detail. */
  async reportWait(waitMin: number): Promise<void> {
    await this.press('Report wait');
    await this.choose(`${waitMin} min`);
    await this.press(`Report ${waitMin} min`);
  }

  walkTo({ lat, lon }: Point): Promise<void> {
    return this.page.context().setGeolocation({ latitude: lat, longitude: lon });
  }

  /** Waits until the app can start without a network, then cuts it. */
  async goOffline(): Promise<void> {
    await this.page.waitForFunction(() => navigator.serviceWorker.controller);
    await this.page.context().setOffline(true);
  }

  goOnline(): Promise<void> {
    return this.page.context().setOffline(false);
  }
}
